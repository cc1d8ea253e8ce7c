import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { LetterKind } from '@/domain/recovery/letter/fields';
import { useRecords } from '@/hooks/records/useRecords';

export function ExemptionActions({
  kind,
  exemptionCode,
}: {
  kind: LetterKind;
  exemptionCode: string;
}): ReactNode {
  const { t } = useTranslation('recovery', { keyPrefix: 'exemptions' });
  const navigation = useNavigation();
  const [latestDraft] = useRecords('letter')
    .filter((letter) => letter.exemptionCode === exemptionCode)
    .sort((left, right) => right.createdAt - left.createdAt);
  return (
    <>
      <Button
        icon="create-outline"
        label={t(latestDraft ? 'resumeLetter' : 'writeLetter')}
        onPress={() =>
          latestDraft
            ? navigation.navigate('Letter', { letterId: latestDraft.id })
            : navigation.navigate('LetterForm', { kind, exemptionCode })
        }
      />
      {kind === 'internal_appeal' && (
        <Button
          variant="secondary"
          icon="timer-outline"
          label={t('trackRefusal')}
          onPress={() => navigation.navigate('RefusalEditor', { kind: 'enrolment_refused' })}
        />
      )}
    </>
  );
}
