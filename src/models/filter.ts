export const FILTER_IDS = [
  'none',
  'mono',
  'sepia',
  'film',
  'vintage',
  'cool',
  'warm',
  'bright',
  'softFocus',
  'vivid',
] as const;

export type FilterId = (typeof FILTER_IDS)[number];
