export const unfolding = {} as const;
