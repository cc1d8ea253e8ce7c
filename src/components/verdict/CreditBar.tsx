import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import type { Tone } from '@/theme/tokens';

interface CreditBarProps {
  label: string;
  credits: number;
  required: number;
  tone?: Tone;
}

export function CreditBar({ label, credits, required, tone = 'link' }: CreditBarProps): ReactNode {
  const { fills } = useTheme();
  const shownCredits = Math.min(credits, required);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-3">
        <Text weight="medium" className="flex-1">
          {label}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {shownCredits} / {required}
        </Text>
      </View>
      <ProgressBar progress={required > 0 ? shownCredits / required : 1} label={label} color={fills[tone]} />
    </View>
  );
}
