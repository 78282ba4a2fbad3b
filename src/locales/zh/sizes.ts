export const sizes = {} as const;
