export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screen: 20,
} as const;

export const radii = {
  sm: 8,
  input: 14,
  tile: 16,
  banner: 20,
  card: 24,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  border: 1,
  borderThick: 2,
  touchTarget: 44,
  input: 52,
  inputMultiline: 96,
  buttonSmall: 44,
  button: 54,
  buttonLarge: 68,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconTile: 36,
  countBadge: 18,
  tileSmall: 48,
  tile: 64,
  tileLarge: 72,
  illustrationRing: 136,
  heroRing: 88,
  timelineMarker: 28,
  mapPreview: 132,
  /** Leaves room for the error message under the focused field. */
  focusedFieldMargin: 48,
  glowHeight: 340,
  /** The widest that a column of text or a sheet gets on a tablet. */
  contentMaxWidth: 640,
} as const;

export const opacities = { pressed: 0.8, disabled: 0.45, backdrop: 0.6 } as const;
