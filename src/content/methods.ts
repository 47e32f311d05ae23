export const METHODS = ['hands', 'tool'] as const;

export type Method = (typeof METHODS)[number];
