import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { playTapHaptic } from '@/services/device/haptics';
import { SUBJECT_COLORS } from '@/theme/tokens';

interface ColorPickerProps {
  value: number;
  onChange: (colorIndex: number) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const { t } = useTranslation('courses');
  const colorNames = t('colors', { returnObjects: true });
  return (
    <Field label={t('editor.color')}>
      <View
        role="radiogroup"
        aria-label={t('editor.color')}
        className="flex-row flex-wrap rounded-tile bg-surface p-2"
      >
        {SUBJECT_COLORS.map((color, index) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={colorNames[index]}
            aria-checked={index === value}
            onPress={() => {
              playTapHaptic();
              onChange(index);
            }}
            className="w-1/5 items-center py-1 active:opacity-60"
          >
            <View
              className={`rounded-full border-2 p-1 ${index === value ? 'border-onSurface' : 'border-surface'}`}
            >
              <View className="h-8 w-8 rounded-full" style={{ backgroundColor: color }} />
            </View>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
