import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { formatAcademicYear, getCurrentStartYear, getParameter } from '@/domain/eligibility';
import { useToday } from '@/hooks/calendar/useToday';
import type { YearForm } from '@/hooks/path/useYearForm';
import { useRecords } from '@/hooks/records/useRecords';
import { useRuleSet } from '@/hooks/records/useRuleSet';

const MAX_PAST_YEAR_COUNT = 50;

export function YearLabelField({ form }: { form: YearForm }): ReactNode {
  const { t } = useTranslation('path');
  const ruleSet = useRuleSet();
  const currentStartYear = getCurrentStartYear(useToday(), ruleSet);
  const { startYear } = form.values;
  const isNeutralised = startYear === getParameter(ruleSet, 'neutralisedStartYear');
  const years = useRecords('year');
  const isUnsaved = !years.some(({ id }) => id === form.year.id);
  const hints = [
    years.length === 0 && t('editor.firstYearHint'),
    isUnsaved && startYear >= currentStartYear && t('acceptedOnly', { year: formatAcademicYear(startYear) }),
  ];
  return (
    <Field
      isLabelHidden
      label={t('editor.label')}
      hint={isNeutralised ? t('editor.neutralised') : hints.find((hint) => hint !== false)}
      error={form.getErrorMessage('startYear')}
    >
      <Tile>
        <Stepper
          label={t('editor.label')}
          value={startYear}
          min={currentStartYear - MAX_PAST_YEAR_COUNT}
          max={currentStartYear + 1}
          onChange={(value) => form.setValues({ startYear: value })}
        >
          <Text variant="title" aria-live="polite" className="flex-1 text-center">
            {formatAcademicYear(startYear)}
          </Text>
        </Stepper>
      </Tile>
    </Field>
  );
}
