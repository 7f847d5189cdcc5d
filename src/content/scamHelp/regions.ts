export const REGIONS = ['england', 'wales', 'scotland', 'northernIreland'] as const;
export type Region = (typeof REGIONS)[number];
