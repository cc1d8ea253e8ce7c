import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { COMMITMENTS, type Commitment } from '@/domain/sessions/runningSession';

import { COMMITMENT_ICONS } from '../commitmentIcons';
import { OptionTile } from './OptionTile';

interface CommitmentPickerProps {
  value: Commitment;
  onChange: (changes: { commitment: Commitment }) => void;
}

export const CommitmentPicker = memo(function CommitmentPicker({
  value,
  onChange,
}: CommitmentPickerProps): ReactNode {
  const { t } = useTranslation('sessions');
  return (
    <Field label={t('setup.commitment')} hint={t(`commitments.${value}.description`)}>
      <View role="radiogroup" aria-label={t('setup.commitment')} className="flex-row flex-wrap gap-2">
        {COMMITMENTS.map((commitment) => {
          const name = t(`commitments.${commitment}.name`);
          return (
            <OptionTile
              key={commitment}
              label={name}
              isSelected={commitment === value}
              onPress={() => onChange({ commitment })}
              className="min-w-[30%] grow gap-1 px-2"
            >
              <Icon
                name={COMMITMENT_ICONS[commitment]}
                color={commitment === value ? 'link' : 'onSurfaceVariant'}
              />
              <Text weight="semibold">{name}</Text>
            </OptionTile>
          );
        })}
      </View>
    </Field>
  );
});
