export const nets = {} as const;
