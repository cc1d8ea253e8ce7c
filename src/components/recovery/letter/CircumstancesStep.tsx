import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import {
  CIRCUMSTANCE_FIELD_LENGTHS,
  findPeriodError,
  GROUNDS,
  listSelectedGrounds,
  toggleGround,
  type CircumstanceFieldName,
  type Ground,
} from '@/domain/recovery/letter/fields';

import type { LetterStepProps } from './LetterFieldInputs';

function CircumstanceCard({ ground, fields, onChange }: LetterStepProps & { ground: Ground }): ReactNode {
  const { t } = useTranslation('recovery', { keyPrefix: 'letters' });
  const [focusedName, setFocusedName] = useState<CircumstanceFieldName | null>(null);

  function renderField(name: CircumstanceFieldName, hint?: string): ReactNode {
    const isPeriod = name === 'start' || name === 'end';
    const error = isPeriod && name !== focusedName ? findPeriodError(fields, ground, name) : null;
    return (
      <TextField
        label={t(`circumstance.${name}`)}
        hint={hint}
        error={error ? t(`circumstance.errors.${error}`) : undefined}
        placeholder={isPeriod ? t('circumstance.periodPlaceholder') : undefined}
        value={fields[`${ground}.${name}`] ?? ''}
        onChangeText={(text) => onChange({ [`${ground}.${name}`]: text })}
        onFocus={() => setFocusedName(name)}
        onBlur={() => setFocusedName(null)}
        maxLength={CIRCUMSTANCE_FIELD_LENGTHS[name]}
        multiline={name === 'details' || name === 'effect'}
      />
    );
  }

  return (
    <Card title={t(`grounds.${ground}.title`)}>
      {renderField('start')}
      {renderField('end')}
      {renderField('details', t('circumstance.detailsHint'))}
      {renderField('effect', t('circumstance.effectHint'))}
      {renderField('annex', t(`grounds.${ground}.annex`))}
    </Card>
  );
}

export function CircumstancesStep(props: LetterStepProps): ReactNode {
  const { t } = useTranslation('recovery', { keyPrefix: 'letters' });
  const selectedGrounds = listSelectedGrounds(props.fields);
  return (
    <>
      <Notice icon="shield-checkmark-outline" message={t('truthNotice')} />
      <Field label={t('groundsLabel')}>
        <View className="flex-row flex-wrap gap-2">
          {GROUNDS.map((ground) => (
            <Chip
              key={ground}
              role="checkbox"
              label={t(`grounds.${ground}.title`)}
              isSelected={selectedGrounds.includes(ground)}
              onPress={() => props.onChange(toggleGround(props.fields, ground))}
            />
          ))}
        </View>
      </Field>
      {selectedGrounds.map((ground) => (
        <CircumstanceCard key={ground} {...props} ground={ground} />
      ))}
    </>
  );
}
