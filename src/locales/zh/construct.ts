export const construct = {} as const;
