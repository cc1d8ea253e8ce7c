import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentToast, useShowToast } from '@/contexts/ToastContext';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { MOTION_DURATION_MS, SCREEN_MARGIN } from '@/theme/tokens';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Clears the tab bar, or a screen's pinned button. */
const BOTTOM_OFFSET = 80;
const LARGE_TEXT_BOTTOM_OFFSET = 136;

export function ToastHost(): ReactNode {
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  if (!toast) return null;

  const { message, isError, action } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={{
        position: 'absolute',
        left: SCREEN_MARGIN,
        right: SCREEN_MARGIN,
        bottom: insets.bottom + (hasLargeText ? LARGE_TEXT_BOTTOM_OFFSET : BOTTOM_OFFSET),
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)}>
        <View
          role="status"
          className={`min-h-14 rounded-button border border-link/50 bg-surface pl-4 pr-2 ${hasLargeText ? '' : 'flex-row items-center gap-3'}`}
        >
          {!hasLargeText && (
            <Icon
              name={isError ? 'alert-circle' : 'checkmark-circle'}
              color={isError ? 'notEligible' : 'eligible'}
            />
          )}
          <Text weight="medium" className="shrink grow py-3">
            {message}
          </Text>
          {action && (
            <Button
              variant="ghost"
              label={action.label}
              onPress={() => {
                showToast(null);
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}
