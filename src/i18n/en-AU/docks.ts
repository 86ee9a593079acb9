export const docks = {} as const;
