import type {TextStyle, ViewStyle} from 'react-native';

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
/** The horizontal padding of rows and fields inside a card. */
export const CARD_PADDING = 14;
export const RADIUS = {button: 12, card: 16, pill: 999};
export const MIN_TOUCH_SIZE = 44;

/** Limits the text of headers and other bars, which do not scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Centres content on a tablet. */
export const CONTENT_COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: 640,
} satisfies ViewStyle;

export const TYPOGRAPHY = {
  wordmark: {
    fontSize: 34,
    lineHeight: 42,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  display: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  headline: {fontSize: 23, lineHeight: 29, fontWeight: '700'},
  heading: {fontSize: 19, lineHeight: 24, fontWeight: '700'},
  barTitle: {fontSize: 17, lineHeight: 22, fontWeight: '600'},
  title: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  action: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  label: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  badge: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
  tabLabel: {fontSize: 11, lineHeight: 16, fontWeight: '600'},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
