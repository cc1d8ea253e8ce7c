import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { playTapHaptic } from '@/services/device/haptics';

const MIN_BOTTOM_PADDING = 6;
const TAB_ICONS = {
  Home: 'home',
  Courses: 'book',
  Study: 'play-circle',
  Statistics: 'stats-chart',
  Library: 'cube',
} as const;

type TabName = keyof typeof TAB_ICONS;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onSelect: (name: TabName) => void;
}

/** Memoised, since the bar renders on each navigation. */
const TabButton = memo(function TabButton({ name, isSelected, onSelect }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'link' : 'onSurfaceVariant';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => {
        playTapHaptic();
        onSelect(name);
      }}
      className="min-h-14 min-w-14 grow items-center justify-center gap-0.5 pt-2 active:opacity-60"
    >
      <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={24} color={color} />
      {/* Five labels must fit side by side, so they keep their size, as in the system tab bars. */}
      <Text variant="caption" weight="medium" color={color} allowFontScaling={false} testID="tab-label">
        {label}
      </Text>
    </Pressable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      className="flex-row border-t border-surface bg-background px-1"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as TabName}
          isSelected={index === state.index}
          onSelect={navigation.navigate}
        />
      ))}
    </View>
  );
}
