import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { playTapHaptic } from '@/services/device/haptics';

export function GlassPanel({ className, children }: PropsWithChildren<{ className: string }>): ReactNode {
  return <View className={`border border-glassBorder bg-glassFill ${className}`}>{children}</View>;
}

interface GlassButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLarge?: boolean;
  isDisabled?: boolean;
}

export function GlassButton({
  icon,
  label,
  onPress,
  isLarge = false,
  isDisabled = false,
}: GlassButtonProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        playTapHaptic();
        onPress();
      }}
      className={`flex-1 items-center gap-1.5 active:opacity-60 ${isLarge ? '' : 'pt-2'}`}
    >
      <GlassPanel
        className={`items-center justify-center rounded-full ${isLarge ? 'h-[72px] w-[72px]' : 'h-14 w-14'} ${isDisabled ? 'opacity-40' : ''}`}
      >
        <Icon name={icon} size={isLarge ? 30 : 24} />
      </GlassPanel>
      {/* Three labels share the width: they scale less than body text, and only the icons remain at large sizes. */}
      {!hasLargeText && (
        <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.25} className="text-center">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
