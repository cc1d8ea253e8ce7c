import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import type { Situation } from '@/domain/eligibility';
import { listProgrammeNames } from '@/domain/path/programmeNames';
import { usePathSummary } from '@/hooks/path/usePathSummary';
import type { YearForm } from '@/hooks/path/useYearForm';

import { CreditField } from './CreditField';

const REDUCED_LOAD_BASES = ['article_150', 'article_151'] as const;
const SITUATION_ERROR_CODES: Partial<Record<Situation, string>> = {
  return5y: 'breakTooShort',
  veterinary_extension: 'veterinaryCredits',
};

function DetailsPanel({ children }: PropsWithChildren): ReactNode {
  return <View className="mx-3 mb-2 gap-4 rounded-button bg-background p-3">{children}</View>;
}

export function RecognitionDetails({ form }: { form: YearForm }): ReactNode {
  const { t } = useTranslation('path');
  const { startYear, recognitionSourceProgramme } = form.values;
  const { nameKey } = form.summary.programme;
  const sources = usePathSummary().filter(
    (summary) =>
      summary.startYear < startYear &&
      (summary.programme.externalSituation !== null || summary.programme.nameKey !== nameKey),
  );
  const names = listProgrammeNames(sources.map(({ year }) => year));
  return (
    <DetailsPanel>
      <CreditField
        form={form}
        name="creditsRecognised"
        label={t('editor.creditsRecognised')}
        hint={t('editor.creditsRecognisedHint')}
      />
      {names.length > 0 && (
        <ChoiceChips
          label={t('editor.recognitionSource')}
          options={[
            ...names.map((name) => ({ value: name, label: name })),
            { value: '', label: t('editor.otherSource') },
          ]}
          value={recognitionSourceProgramme ?? ''}
          onChange={(name) => form.setValues({ recognitionSourceProgramme: name || null })}
        />
      )}
    </DetailsPanel>
  );
}

/** The follow-up question or the error of a situation that is switched on. */
export function SituationDetails({ form, situation }: { form: YearForm; situation: Situation }): ReactNode {
  const { t } = useTranslation('path');
  if (situation === 'passerelle') {
    return (
      <DetailsPanel>
        <CreditField form={form} name="bridgingCreditsRequired" label={t('editor.bridgingCreditsRequired')} />
      </DetailsPanel>
    );
  }
  if (situation === 'allegement' && form.requiresReducedLoadBasis) {
    return (
      <DetailsPanel>
        <ChoiceChips
          label={t('editor.reducedLoadBasis')}
          error={form.getErrorMessage('reducedLoadBasis')}
          options={REDUCED_LOAD_BASES.map((value) => ({ value, label: t(`editor.basis.${value}`) }))}
          value={form.values.reducedLoadBasis}
          onChange={(reducedLoadBasis) => form.setValues({ reducedLoadBasis })}
        />
      </DetailsPanel>
    );
  }
  const error = form.errors.situations;
  if (!error || error.code !== SITUATION_ERROR_CODES[situation]) return null;
  return (
    <DetailsPanel>
      <Field
        label={t(`situation.${situation}.name`)}
        isLabelHidden
        error={form.getErrorMessage('situations')}
      />
    </DetailsPanel>
  );
}
