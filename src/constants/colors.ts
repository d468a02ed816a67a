/** Returns `hexColor` (#RRGGBB) with an alpha channel; `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

const WHITE = '#FFFFFF';

export const colors = {
  background: '#0F131C',
  input: '#151821',
  raised: '#1C1F29',
  card: applyOpacity(WHITE, 0.04),
  border: applyOpacity(WHITE, 0.08),
  borderStrong: applyOpacity(WHITE, 0.16),
  control: applyOpacity(WHITE, 0.08),
  backdrop: '#000000',
  transparent: 'transparent',

  text: '#DFE2EF',
  textSecondary: '#C2C6D8',
  textMuted: '#A3A8BA',

  action: '#0066FF',
  actionText: '#B3C5FF',
  onAction: WHITE,
  gold: '#F4C300',
  goldText: '#FFE399',
  success: '#00E297',
  danger: '#FF6B6B',
  dangerText: '#FF8F8F',
  onBright: '#0F131C',

  plate: WHITE,
  plateBand: '#0046BE',
} as const;

/** The colours that text and icons can take. */
export const textColors = {
  primary: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  action: colors.actionText,
  gold: colors.goldText,
  success: colors.success,
  danger: colors.dangerText,
  onAction: colors.onAction,
  onBright: colors.onBright,
} as const;

export type TextColor = keyof typeof textColors;

interface ToneColors {
  solid: string;
  /** Background of a badge or an icon tile. */
  tint: string;
  /** Background of a card or a banner. */
  surface: string;
  border: string;
  text: TextColor;
}

function buildTone(solid: string, text: TextColor): ToneColors {
  return {
    solid,
    tint: applyOpacity(solid, 0.12),
    surface: applyOpacity(solid, 0.08),
    border: applyOpacity(solid, 0.32),
    text,
  };
}

export const tones = {
  neutral: buildTone(colors.textSecondary, 'secondary'),
  action: buildTone(colors.action, 'action'),
  gold: buildTone(colors.gold, 'gold'),
  success: buildTone(colors.success, 'success'),
  danger: buildTone(colors.danger, 'danger'),
} as const;

export type Tone = keyof typeof tones;

export const illustrationTints = {
  amber: '#F59E3B',
  yellow: '#F4C300',
  red: '#FF6B6B',
  green: '#00E297',
  blue: '#4C8DFF',
  purple: '#D77BFF',
} as const;

export const vehicleColourSwatches = {
  white: '#F7F7F7',
  black: '#08090C',
  grey: '#7B808C',
  silver: '#C9CDD6',
  blue: '#2F6BFF',
  red: '#E5383B',
  green: '#2BA860',
  yellow: '#FFD60A',
  orange: '#FF8A1F',
  brown: '#8A5A3B',
  beige: '#E3D2B0',
  purple: '#8E54E9',
} as const;
