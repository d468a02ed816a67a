/** Milliseconds. */
export const durations = { fast: 150, normal: 240, pulse: 900, toast: 4000 } as const;

export const PRESSED_SCALE = 0.97;
