import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { YearSummary } from '@/domain/eligibility';
import { listExceededCapacities } from '@/domain/planning/listing';
import { countOverlappingCredits } from '@/domain/planning/storedCredits';
import { useCurrentYears } from '@/hooks/courses/useCurrentYears';
import { useRecords } from '@/hooks/records/useRecords';
import { useRuleSet } from '@/hooks/records/useRuleSet';

function ListingWarning({ summary }: { summary: YearSummary }): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const navigation = useNavigation();
  const subjects = useRecords('subject');
  const [excess] = listExceededCapacities(summary, subjects, useRuleSet());
  const { year } = summary;
  if (!excess && countOverlappingCredits(year, subjects) === 0) return null;

  const message = excess
    ? t(`excess.${excess.scope}`, { listed: excess.listedCredits, available: excess.availableCredits })
    : t('excess.overlap', { earned: t('common:credits', { count: year.creditsEarned }) });
  return (
    <Notice icon="warning-outline" tone="atRisk" title={t('excess.title')} message={message}>
      {(!excess || excess.scope === 'total') && (
        <Button
          variant="ghost"
          label={t('excess.editYear')}
          className="-ml-4 self-start"
          onPress={() => navigation.navigate('YearEditor', { yearId: year.id })}
        />
      )}
    </Notice>
  );
}

/** Shown when the subjects contradict the year that they belong to. */
export const ListingWarnings = memo(function ListingWarnings(): ReactNode {
  return useCurrentYears().map((summary) => <ListingWarning key={summary.year.id} summary={summary} />);
});
