import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { splitLetterBlocks } from '@/domain/recovery/letter/layout';
import { COLORS } from '@/theme/tokens';

/** The letter as a sheet of paper, light in both themes. */
export function LetterPreview({ body }: { body: string }): ReactNode {
  return (
    <View className="gap-3 rounded-tile p-5" style={{ backgroundColor: COLORS.light.surface }}>
      {splitLetterBlocks(body).map(({ role, text }, index) => (
        <Text
          key={index}
          selectable
          accessibilityLanguage="fr"
          weight={role === 'subject' ? 'semibold' : 'regular'}
          className={['addressee', 'date', 'signature'].includes(role) ? 'text-right' : ''}
          style={{ color: COLORS.light.onSurface }}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}
