export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { tile: 12, button: 16, card: 20, hero: 24, header: 28, pill: 999 } as const;

/** The offsets and blur of a `boxShadow` under the tab bar or a toast. */
export const FLOATING_SHADOW = '0 6px 20px';

/** Android's minimum, which also covers the 44 points of iOS. */
export const MIN_TOUCH_SIZE = 48;

export const HEADER_HEIGHT = 60;

/** The rows of names that fill a phone's screen. */
export const SCREENFUL_ROW_COUNT = 8;

/** On a tablet, content stays in a centred column of this width. */
export const MAX_CONTENT_WIDTH = 640;

export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
} as const;
