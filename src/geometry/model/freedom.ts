/** Which values of a figure its conditions fix. */
import type { Phrase } from '../../notation/phrase';
import { withMarks } from './points';
import type { Model } from './types';

/** What the conditions that made a figure leave open. */
export interface Freedom {
  /** Figures near this one that meet the same conditions, in decimals. There are none if it is rigid. */
  others(): readonly Model[];
  /** What is still free, for a tool that has to refuse a value. */
  missing: Phrase;
  /** The length that was chosen because the conditions give no scale. */
  assumed?: Phrase;
  /** Whether two values are one, as finely as this figure's size and proportions call for. */
  isSame?(value: number, other: number): boolean;
  /** Set where only the vertices were given, and the solid that is meant may not be their convex hull, which is drawn. */
  isBodyGuessed?: boolean;
}

/** Whether a figure's shape is fixed, and its size is not. */
export const lacksOnlySize = (freedom?: Freedom): boolean => freedom?.missing.key === 'conditions.noScale';

/** A value that changes by less than this share between two figures is the same in both. */
const SAME = 1e-7;

/** Whether a value is the same in every figure that meets the model's conditions. `valueIn` gives null where there is none. */
export function isFixed(model: Model, valueIn: (model: Model) => number | null): boolean {
  const others = model.freedom?.others() ?? [];
  if (others.length === 0) return true;
  const value = valueIn(model);
  return others.every((other) => {
    const marks = [...model.points.values()].flatMap(({ id, definition }) =>
      definition && !other.points.has(id) ? { ...definition, id } : [],
    );
    const moved = valueIn(withMarks(other, marks, {}));
    if (value === null || moved === null) return value === moved;
    return model.freedom?.isSame?.(value, moved) ?? Math.abs(moved - value) <= SAME * Math.max(1, Math.abs(value));
  });
}
