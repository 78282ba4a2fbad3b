import type { zh } from './zh';

type Paths<Table> = {
  [Key in keyof Table & string]: Table[Key] extends string ? Key : `${Key}.${Paths<Table[Key]>}`;
}[keyof Table & string];

/** A key of the string table, such as `solids.cube`. */
export type TextKey = Paths<typeof zh>;
