import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { applyAlpha } from '@/theme/color';
import type { Tone } from '@/theme/tokens';

import { Text } from './Text';

interface CardProps {
  title?: string;
  /** Colours the border and tints the top of the card. */
  tone?: Tone | 'primary';
  className?: string;
}

export function Card({ title, tone, className = '', children }: PropsWithChildren<CardProps>): ReactNode {
  const { name, colors, fills } = useTheme();
  const accent = tone === 'primary' ? colors.primary : tone && fills[tone];
  const tintAlpha = tone === 'primary' && name === 'dark' ? 0.32 : 0.12;
  return (
    <View
      className={`gap-3 overflow-hidden rounded-card border p-5 ${className}`}
      style={{ borderColor: accent ? applyAlpha(accent, 0.6) : colors.outline }}
    >
      {accent && (
        <LinearGradient
          colors={[applyAlpha(accent, tintAlpha), applyAlpha(accent, 0)]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {title !== undefined && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
