const darkColors = {
  background: '#181727',
  surface: '#262748',
  outline: '#33345E',
  track: '#3A3D4D',
  primary: '#5D3EDA',
  onPrimary: '#FFFFFF',
  link: '#A594FF',
  onSurface: '#FFFFFF',
  onSurfaceVariant: '#B0B0B0',
  eligible: '#2EC4B6',
  atRisk: '#F3C44B',
  notEligible: '#F46D75',
  incomplete: '#4F9DDE',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;
export type ThemeName = 'dark' | 'light';
/** The colours that carry a meaning. */
export type Tone = 'link' | 'eligible' | 'atRisk' | 'notEligible' | 'incomplete';

const lightColors: Colors = {
  background: '#F3F2FB',
  surface: '#FFFFFF',
  outline: '#D6D3EE',
  track: '#DCDAEC',
  primary: '#5D3EDA',
  onPrimary: '#FFFFFF',
  link: '#5031CC',
  onSurface: '#181727',
  onSurfaceVariant: '#57566E',
  eligible: '#08685F',
  atRisk: '#7D5400',
  notEligible: '#B0222F',
  incomplete: '#175C96',
};

export const COLORS: Record<ThemeName, Colors> = { dark: darkColors, light: lightColors };

/** Tones for bars, gauges and tints. The light theme's text tones are too dark to fill a large shape. */
export const TONE_FILLS: Record<ThemeName, Record<Tone, string>> = {
  dark: darkColors,
  light: {
    link: '#7257EE',
    eligible: '#14A396',
    atRisk: '#E5A50A',
    notEligible: '#E5525C',
    incomplete: '#3B8AD0',
  },
};

/** Indexed by a subject's `colorIndex`. */
export const SUBJECT_COLORS = [
  '#F46D75',
  '#2EC4B6',
  '#4F9DDE',
  '#F3C44B',
  '#8B7BF4',
  '#F5954E',
  '#6FCF6B',
  '#EE7FC4',
  '#5FD0EE',
  '#C2A383',
] as const;

export const OVERLAY_COLORS = {
  glassFill: 'rgba(255, 255, 255, 0.08)',
  glassBorder: 'rgba(255, 255, 255, 0.15)',
  scrim: 'rgba(8, 7, 18, 0.7)',
};

/** Android selects a weight by family name, so each weight is a family. */
export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
};

/** `maxScale` caps the system text size: headings and figures are already large. */
export const TEXT_STYLES = {
  caption: { fontSize: 12, lineHeight: 18, maxScale: 2 },
  body: { fontSize: 14, lineHeight: 21, maxScale: 2 },
  heading: { fontSize: 17, lineHeight: 25, maxScale: 1.6 },
  title: { fontSize: 22, lineHeight: 30, maxScale: 1.3 },
  display: { fontSize: 26, lineHeight: 36, maxScale: 1.2 },
  figure: { fontSize: 44, lineHeight: 56, maxScale: 1.1 },
  timer: { fontSize: 76, lineHeight: 96, maxScale: 1 },
};

export const RADII = { card: 32, tile: 22, button: 16 };
export const SCREEN_MARGIN = 16;
export const MOTION_DURATION_MS = 250;
