import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import type { YearSummary } from '@/domain/eligibility';
import { useCurrentYears } from '@/hooks/courses/useCurrentYears';

interface ProgrammeChipsProps {
  yearId: string;
  onChange: (summary: YearSummary) => void;
}

/** Shown only to a student who follows a bachelor and a master this year. */
export function ProgrammeChips({ yearId, onChange }: ProgrammeChipsProps): ReactNode {
  const { t } = useTranslation(['courses', 'path']);
  const summaries = useCurrentYears();
  if (summaries.length < 2) return null;
  return (
    <ChoiceChips
      label={t('editor.programme')}
      options={summaries.map(({ year }) => ({
        value: year.id,
        label: `${t(`path:cycle.${year.cycle}`)} · ${year.programme}`,
      }))}
      value={yearId}
      onChange={(id) => summaries.filter(({ year }) => year.id === id).forEach(onChange)}
    />
  );
}
