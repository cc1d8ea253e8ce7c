import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { MAX_WEEKLY_TARGET_HOURS } from '@/domain/planning/limits';
import { listAnnexLines } from '@/domain/recovery/letter/composeLetter';
import { parseWeeklyHours, type LetterStep } from '@/domain/recovery/letter/fields';

import { CircumstancesStep } from './CircumstancesStep';
import { LetterTextField, type LetterStepProps } from './LetterFieldInputs';
import { RequestStep } from './RequestStep';
import { SenderStep } from './SenderStep';

function PlanStep(props: LetterStepProps): ReactNode {
  const { t } = useTranslation('recovery', { keyPrefix: 'letters.weeklyHours' });
  const { weeklyHours = '' } = props.fields;
  const isInvalid = weeklyHours.trim() !== '' && parseWeeklyHours(props.fields) === null;
  return (
    <>
      <LetterTextField {...props} name="changes" />
      <LetterTextField {...props} name="plan" />
      <TextField
        label={t('label')}
        hint={t('hint')}
        error={isInvalid ? t('error', { max: MAX_WEEKLY_TARGET_HOURS }) : undefined}
        keyboardType="decimal-pad"
        maxLength={12}
        value={weeklyHours}
        onChangeText={(text) => props.onChange({ weeklyHours: text })}
      />
    </>
  );
}

function AnnexesStep(props: LetterStepProps): ReactNode {
  const { t } = useTranslation('recovery', { keyPrefix: 'letters' });
  const lines = listAnnexLines(props.fields);
  return (
    <>
      <LetterTextField {...props} name="annexes" />
      {lines.length > 0 && (
        <Card title={t('annexList')}>
          <Text color="onSurfaceVariant">{lines.join('\n')}</Text>
        </Card>
      )}
      <Notice icon="paper-plane-outline" message={t('sendingNotice')} />
    </>
  );
}

const STEP_COMPONENTS = {
  sender: SenderStep,
  request: RequestStep,
  circumstances: CircumstancesStep,
  plan: PlanStep,
  annexes: AnnexesStep,
};

export function LetterStepFields({ step, ...props }: LetterStepProps & { step: LetterStep }): ReactNode {
  const StepComponent = STEP_COMPONENTS[step];
  return <StepComponent {...props} />;
}
