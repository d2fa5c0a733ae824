export const GUTTER = 16;
export const MIN_TARGET_SIZE = 44;
export const RADIUS = { input: 14, card: 16, bubble: 18, sheet: 24, pill: 999 };
export const CARD_ASPECT_RATIO = 1 / 1.38;
export const CARD_GAP = 10;
/** Wider than any phone. On a tablet the app stays one centered column. */
export const MAX_CONTENT_WIDTH = 480;
