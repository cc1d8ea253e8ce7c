import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useTheme } from '@/contexts/ThemeContext';

/** Matches the status bar's icons and Android's navigation buttons to the enclosing theme. */
export function SystemBars(): ReactNode {
  const style = useTheme().name === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={style} />
      <NavigationBar style={style} />
    </>
  );
}
