import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useTheme } from '@/contexts/ThemeContext';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <View className="min-h-11 justify-center">
          <Switch
            accessible
            // The native switch ignores `aria-label`.
            accessibilityLabel={rowProps.title}
            value={value}
            onValueChange={onChange}
            color={colors.link}
            trackColor={{ false: colors.track, true: colors.primary }}
            thumbColor={colors.onPrimary}
            hitSlop={12}
          />
        </View>
      }
    />
  );
}
