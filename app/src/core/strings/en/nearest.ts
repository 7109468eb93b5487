export const nearest = {} as const;
