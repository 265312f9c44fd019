export const STANDARD_DISPLAY = {
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 34},
};

export type Display = typeof STANDARD_DISPLAY;

export const SMALL_DISPLAY: Display = {
  viewport: {width: 320, height: 568},
  insets: {top: 20, bottom: 0},
};
