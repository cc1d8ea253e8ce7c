import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/contexts/ToastContext';
import { toTotalFigures } from '@/domain/eligibility';
import type { AcademicYear } from '@/domain/records';
import { useAction } from '@/hooks/app/useAction';
import { useMergeYears } from '@/hooks/path/useMergeYears';
import { useRecords } from '@/hooks/records/useRecords';

/** Asks which of several records of one academic year to keep. */
export function DuplicateYearCard({ duplicates }: { duplicates: AcademicYear[] }): ReactNode {
  const { t } = useTranslation('path');
  const subjects = useRecords('subject');
  const showToast = useShowToast();
  const mergeYears = useMergeYears();
  const [keptId, setKeptId] = useState<string | null>(null);
  const keptYear = duplicates.find(({ id }) => id === keptId);
  const merge = useAction(async (year: AcademicYear) => {
    await mergeYears(year, duplicates);
    showToast({ message: t('duplicate.done') });
  });

  const options = duplicates.map((year) => ({
    value: year.id,
    label: year.programme,
    description: [
      t('timeline.credits', {
        count: toTotalFigures(year, subjects).creditsEarned,
        enrolled: year.creditsEnrolled,
      }),
      t('duplicate.subjects', { count: subjects.filter(({ yearId }) => yearId === year.id).length }),
      ...year.situations.map((situation) => t(`situation.${situation}.name`)),
    ].join(' · '),
  }));
  return (
    <Card tone="incomplete" title={t('duplicate.title', { year: duplicates[0]?.label })}>
      <Text color="onSurfaceVariant">{t('duplicate.message')}</Text>
      <ChoiceList
        label={t('duplicate.label')}
        isLabelHidden
        options={options}
        value={keptId}
        onChange={setKeptId}
      />
      <Button
        label={t('duplicate.keep')}
        isDisabled={!keptYear}
        isLoading={merge.isPending}
        onPress={() => keptYear && merge.run(keptYear)}
      />
    </Card>
  );
}
