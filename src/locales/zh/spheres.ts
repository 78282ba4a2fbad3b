export const spheres = {} as const;
