import {mapKeys, mapValues} from 'es-toolkit';
import type {Config} from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import {
  FONT_FAMILIES,
  GUTTER_WIDTH,
  RADII,
  THEME_COLORS,
  TYPE_SCALE,
  type ThemeColors,
} from './src/theme/tokens';

/** Opacity modifiers such as `bg-scrim/50` need each color as RGB channels. */
function createColorVariables(colors: ThemeColors): Record<string, string> {
  const channelsByToken = mapValues(colors, hexColor =>
    Buffer.from(hexColor.slice(1), 'hex').join(' '),
  );
  return mapKeys(channelsByToken, (_, token) => `--color-${token}`);
}

export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(
        THEME_COLORS.light,
        (_, token) => `rgb(var(--color-${token}) / <alpha-value>)`,
      ),
    },
    fontFamily: FONT_FAMILIES,
    // Empty, so that `font-bold` selects the bold family and sets no weight.
    fontWeight: {},
    fontSize: mapValues(
      TYPE_SCALE,
      ({fontSize, lineHeight}): [string, string] => [
        `${fontSize}px`,
        `${lineHeight}px`,
      ],
    ),
    extend: {
      borderRadius: mapValues(RADII, radius => `${radius}px`),
      spacing: {gutter: `${GUTTER_WIDTH}px`},
    },
  },
  plugins: [
    plugin(({addBase}) => {
      addBase({
        ':root': createColorVariables(THEME_COLORS.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables(THEME_COLORS.dark),
        },
      });
    }),
  ],
} satisfies Config;
