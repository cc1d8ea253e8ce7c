import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { RowText } from '@/components/ui/RowText';

interface StepperTileProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  error?: string;
}

/** A label beside its stepper, which moves to a line of its own when the label needs the width. */
export function StepperTile({
  title,
  subtitle,
  leading,
  error,
  children,
}: PropsWithChildren<StepperTileProps>): ReactNode {
  return (
    <Field label={title} isLabelHidden error={error}>
      <View className="flex-row flex-wrap items-center justify-end gap-1 rounded-tile bg-surface py-3 pl-4 pr-3">
        <View className="min-w-36 flex-1 flex-row items-center gap-2.5">
          {leading}
          <RowText title={title} subtitle={subtitle} />
        </View>
        {children}
      </View>
    </Field>
  );
}
