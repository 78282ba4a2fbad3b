export const stacks = {} as const;
