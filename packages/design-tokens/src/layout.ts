export const spacing = {
  tight: 4,
  gap: 8,
  wideGap: 12,
  card: 16,
  gutter: 20,
  section: 20,
} as const;

export const radii = {
  tile: 11,
  control: 14,
  thumbnail: 14,
  card: 18,
  tabBar: 22,
  dialog: 24,
  pill: 999,
} as const;

export const sizes = {
  touch: 48,
  row: 64,
  tile: 36,
  emptyTile: 54,
  progress: 8,
  shutter: 72,
  dialog: 336,
  thumbnail: 52,
  tabBar: 64,
  tabBarInset: 16,
  iconStroke: 1.9,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 6px 18px #46608A1F',
  floating: '0 10px 28px #46608A38',
} as const;
