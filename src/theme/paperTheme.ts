import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { COLORS, FONT_FAMILIES, OVERLAY_COLORS, type ThemeName } from './tokens';

const fonts = configureFonts({
  config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0 },
});

function createPaperTheme(name: ThemeName, base: MD3Theme): MD3Theme {
  const { background, surface, outline, onSurface, onSurfaceVariant, link, notEligible } = COLORS[name];
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      background,
      surface,
      outline,
      onSurface,
      onSurfaceVariant,
      // The calendar uses `primary` for text too, where the app's own has too little contrast.
      primary: link,
      onPrimary: background,
      elevation: { ...base.colors.elevation, level3: surface },
      error: notEligible,
      backdrop: OVERLAY_COLORS.scrim,
    },
  };
}

export const PAPER_THEMES: Record<ThemeName, MD3Theme> = {
  dark: createPaperTheme('dark', MD3DarkTheme),
  light: createPaperTheme('light', MD3LightTheme),
};
