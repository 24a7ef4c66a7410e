/** The 4-point grid. */
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const GUTTER = SPACE.lg;

export const CORNER = { control: 8, button: 12, panel: 16, reviewCard: 20, pill: 999 } as const;

export const ICON_SIZE = { small: 16, row: 20, bar: 24, illustration: 48 } as const;

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;

/** On an iPad, content is centered in a column of this width. */
export const MAX_CONTENT_WIDTH = 760;

export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
