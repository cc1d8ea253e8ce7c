import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/tokens';

export function Spinner({
  color = 'link',
  size,
}: {
  color?: ColorName;
  size?: 'small' | 'large';
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The native indicator ignores `aria-label`.
  return <ActivityIndicator color={colors[color]} size={size} accessibilityLabel={t('loading')} />;
}
