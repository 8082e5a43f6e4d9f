export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { chip: 8, field: 12, card: 16, sheet: 24, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_SIZE = 44;
/** On a wide window the app is a centred column of this width. */
export const COLUMN_WIDTH = 480;
/** A window lower than this gets the tighter layouts, so that its lists keep their rows. */
export const SHORT_WINDOW = 720;
