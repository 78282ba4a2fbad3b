export const stacks = { name: '小正方体组合' } as const;
