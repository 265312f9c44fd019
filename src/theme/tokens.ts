const SHARED_COLORS = {
  onFill: '#FFFFFF',
  onHeaderMuted: '#C3D0E8',
  scrim: '#000000',
  dangerFill: '#C81E33',
  favorite: '#E5A400',
  addressMarker: '#6B7280',
  personalMarker: '#0B5FDB',
  communityMarker: '#E86F00',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  text: '#14171F',
  textSecondary: '#565D6D',
  surface: '#FFFFFF',
  surfaceMuted: '#F2F4F7',
  surfaceRaised: '#FFFFFF',
  sheet: '#FFFFFF',
  control: '#F2F4F7',
  border: '#E2E5EB',
  header: '#0A2E6E',
  primary: '#0B5FDB',
  personal: '#0B5FDB',
  personalTint: '#EAF2FF',
  community: '#A84B00',
  communityTint: '#FFF2E3',
  success: '#0B7A4B',
  successTint: '#E3F7ED',
  warning: '#7A5200',
  warningTint: '#FFF6D9',
  danger: '#C81E33',
  dangerTint: '#FDEEF0',
  illustrationBack: '#9CC2FA',
  illustrationMiddle: '#B9D4FC',
  illustrationFront: '#D6E6FF',
  illustrationWindow: '#FFFFFF',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;
export type ThemeName = 'light' | 'dark';

const DARK_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  text: '#F3F5F9',
  textSecondary: '#A9B1C0',
  surface: '#12151C',
  surfaceMuted: '#1E232D',
  surfaceRaised: '#323947',
  sheet: '#1A1E27',
  control: '#272D39',
  border: '#2B313D',
  header: '#0B1C3D',
  primary: '#1F6BE0',
  personal: '#7DB3FF',
  personalTint: '#16284A',
  community: '#FFAE5C',
  communityTint: '#38240F',
  success: '#5FD6A0',
  successTint: '#10301F',
  warning: '#F5CF66',
  warningTint: '#332A0C',
  danger: '#FF8491',
  dangerTint: '#3A171D',
  illustrationBack: '#24457F',
  illustrationMiddle: '#2F569A',
  illustrationFront: '#3D69B5',
  illustrationWindow: '#CFE1FF',
};

export const THEME_COLORS: Record<ThemeName, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

// One family for each weight: Android substitutes the system font when a
// custom family is combined with a bold fontWeight.
export const FONT_FAMILIES = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
};

export const TYPE_SCALE = {
  display: {fontSize: 28, lineHeight: 34},
  title: {fontSize: 22, lineHeight: 28},
  headline: {fontSize: 17, lineHeight: 24},
  body: {fontSize: 16, lineHeight: 24},
  caption: {fontSize: 14, lineHeight: 20},
  footnote: {fontSize: 12, lineHeight: 16},
};

export const RADII = {control: 14, card: 16, panel: 24};

export const GUTTER_WIDTH = 20;

export const MOTION_DURATION_MS = 200;

export const FLOATING_SHADOW = {boxShadow: '0 2px 8px rgba(0, 0, 0, 0.16)'};
