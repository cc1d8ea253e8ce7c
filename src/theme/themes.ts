import { vars } from 'nativewind';

import { blendColors, getChannels } from './color';
import { COLORS, TONE_FILLS, type Colors, type ThemeName, type Tone } from './tokens';

export interface Theme {
  name: ThemeName;
  /** For text and icons. */
  colors: Colors;
  /** For bars, gauges and borders. */
  fills: Record<Tone, string>;
  /** Opaque backgrounds on which the text colour of the same tone keeps its contrast. */
  tints: Record<Tone, string>;
  /** The style that gives Tailwind's colour classes their values. */
  colorVariables: Record<string, string>;
}

const TINT_ALPHA = 0.16;

function createTheme(name: ThemeName): Theme {
  const colors = COLORS[name];
  const fills = TONE_FILLS[name];
  const createTint = (tone: Tone): string => blendColors(fills[tone], colors.background, TINT_ALPHA);
  return {
    name,
    colors,
    fills,
    colorVariables: vars(
      Object.fromEntries(
        Object.entries(colors).map(([key, color]) => [`--color-${key}`, getChannels(color).join(' ')]),
      ),
    ),
    tints: {
      link: createTint('link'),
      eligible: createTint('eligible'),
      atRisk: createTint('atRisk'),
      notEligible: createTint('notEligible'),
      incomplete: createTint('incomplete'),
    },
  };
}

export const THEMES: Record<ThemeName, Theme> = { dark: createTheme('dark'), light: createTheme('light') };
