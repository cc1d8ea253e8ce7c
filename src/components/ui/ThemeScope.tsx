import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ThemeContext } from '@/contexts/ThemeContext';
import { PAPER_THEMES } from '@/theme/paperTheme';
import { THEMES } from '@/theme/themes';
import type { ThemeName } from '@/theme/tokens';

import { ConfirmProvider } from './ConfirmProvider';
import { PAPER_SETTINGS } from './paperSettings';

/** Applies a theme to Tailwind classes, Paper and `useTheme`, and hosts the dialogs opened below it. */
export function ThemeScope({ name, children }: PropsWithChildren<{ name: ThemeName }>): ReactNode {
  const theme = THEMES[name];
  return (
    <ThemeContext value={theme}>
      <View className="flex-1 bg-background" style={theme.colorVariables}>
        <PaperProvider theme={PAPER_THEMES[name]} settings={PAPER_SETTINGS}>
          <ConfirmProvider>{children}</ConfirmProvider>
        </PaperProvider>
      </View>
    </ThemeContext>
  );
}
