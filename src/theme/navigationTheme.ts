import { DefaultTheme, type Theme } from '@react-navigation/native';

import { COLORS, type ThemeName } from './tokens';

function createNavigationTheme(name: ThemeName): Theme {
  const colors = COLORS[name];
  return {
    dark: name === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outline,
      notification: colors.notEligible,
    },
  };
}

export const NAVIGATION_THEMES: Record<ThemeName, Theme> = {
  dark: createNavigationTheme('dark'),
  light: createNavigationTheme('light'),
};
