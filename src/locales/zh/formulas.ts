export const formulas = {} as const;
