/** Text follows the system setting up to 200%. */
export const MAX_FONT_SCALE = 2;

/** Above this size a single word of a title no longer fits the width of a phone. */
const MAX_SCALED_FONT_SIZE = 40;

/** Titles grow less than body text, as the system's own do. */
export function getMaxFontScale(fontSize: number): number {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize));
}
