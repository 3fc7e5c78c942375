export const LIGHT_COLORS = {
  brand: '#0A5C94',
  onBrand: '#FFFFFF',
  onBrandMuted: '#C4DFF2',
  brandOverlay: 'rgba(255, 255, 255, 0.14)',
  brandHighlight: '#8FD3FB',
  onBrandHighlight: '#06243A',
  background: '#F2F6FA',
  surface: '#FFFFFF',
  text: '#10212F',
  textMuted: '#546675',
  border: '#DEE6ED',
  scrim: 'rgba(4, 14, 22, 0.55)',
  accent: '#0A64A3',
  accentContainer: '#E3F1FB',
  accentMuted: '#A9D3F2',
  onAccent: '#FFFFFF',
  error: '#B3261E',
  errorContainer: '#FCE9E7',
  warning: '#8A5300',
  warningContainer: '#FFF1D6',
  success: '#17703F',
  successContainer: '#E2F4E9',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  brand: '#0B3553',
  background: '#09131C',
  surface: '#14222F',
  text: '#EAF2F8',
  textMuted: '#9DB0C0',
  border: '#25384A',
  accent: '#6EC3F7',
  accentContainer: '#16354D',
  accentMuted: '#2D5B7E',
  onAccent: '#06243A',
  error: '#FF9B92',
  errorContainer: '#40201F',
  warning: '#F5C168',
  warningContainer: '#3A2D12',
  success: '#74D49B',
  successContainer: '#143324',
};

export type Tone = 'accent' | 'error' | 'warning' | 'success' | 'neutral';

export const TONE_COLORS: Record<
  Tone,
  {content: ColorName; container: ColorName}
> = {
  accent: {content: 'accent', container: 'accentContainer'},
  error: {content: 'error', container: 'errorContainer'},
  warning: {content: 'warning', container: 'warningContainer'},
  success: {content: 'success', container: 'successContainer'},
  neutral: {content: 'textMuted', container: 'border'},
};
