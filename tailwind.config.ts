import path from 'node:path';
import type { Config } from 'tailwindcss';

import { COLORS, FONT_FAMILIES, OVERLAY_COLORS, RADII, TEXT_STYLES } from './src/theme/tokens';

function mapValues<Value, Result>(
  source: Record<string, Value>,
  transform: (value: Value, name: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(Object.entries(source).map(([name, value]) => [name, transform(value, name)]));
}

export default {
  content: [path.join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets these variables, so one class serves both themes.
    colors: {
      transparent: 'transparent',
      ...OVERLAY_COLORS,
      ...mapValues(COLORS.dark, (_, name) => `rgb(var(--color-${name}) / <alpha-value>)`),
    },
    fontSize: mapValues(TEXT_STYLES, ({ fontSize, lineHeight }): [string, string] => [
      `${fontSize}px`,
      `${lineHeight}px`,
    ]),
    extend: {
      fontFamily: {
        'poppins-regular': FONT_FAMILIES.regular,
        'poppins-medium': FONT_FAMILIES.medium,
        'poppins-semibold': FONT_FAMILIES.semibold,
      },
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    },
  },
} satisfies Config;
