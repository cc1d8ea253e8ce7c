import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/app/useHasLargeText';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** A small line above the title. */
  overline?: string;
  /** `back` for a pushed screen, `close` for a modal, `none` for a tab, whose title is larger. */
  exit?: 'back' | 'close' | 'none';
  onExit?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  exit = 'back',
  onExit,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  // The context, not the hook: the launch screens render outside the navigator.
  const navigation = use(NavigationContext);
  const hasLargeText = useHasLargeText();
  if (title === undefined && exit === 'none' && !actions) return null;
  const titleVariant = exit === 'none' ? 'display' : 'title';
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-2">
      {exit !== 'none' && (
        <IconButton
          icon={exit === 'back' ? 'chevron-back' : 'close'}
          label={t(`actions.${exit}`)}
          onPress={onExit ?? (() => navigation?.goBack())}
        />
      )}
      <View className="flex-1">
        {overline !== undefined && !hasLargeText && (
          <Text variant="caption" color="onSurfaceVariant">
            {overline}
          </Text>
        )}
        {title !== undefined && (
          <Text variant={hasLargeText ? 'heading' : titleVariant} role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
