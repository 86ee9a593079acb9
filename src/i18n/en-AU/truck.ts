export const truck = {} as const;
