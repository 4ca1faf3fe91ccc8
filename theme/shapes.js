export const RADIUS = { chip: 5, pill: 8, card: 10, modal: 20 };

export const SHADOW = { boxShadow: '0 2px 3.84px rgba(0, 0, 0, 0.25)' };

export const TOUCH_TARGET = 44;

export const HEADER_HEIGHT = 52;

/** Keeps lists and cards to a readable measure on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' };
