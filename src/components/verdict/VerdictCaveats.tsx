import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { getAcademicYearLabel, type Verdict } from '@/domain/eligibility';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { useToday } from '@/hooks/calendar/useToday';
import { usePathSummary } from '@/hooks/path/usePathSummary';
import { useRuleSet } from '@/hooks/records/useRuleSet';

/** Qualifies the status: which year it is for, and whether the path is out of date. */
export function VerdictCaveats({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation('verdict');
  const currentYear = getAcademicYearLabel(useToday(), useRuleSet());
  // The engine reads a past year's figures as final, although the student never confirmed them.
  const unconfirmed = usePathSummary().find(
    ({ year, hasExamsRemaining }) => year.hasExamsRemaining && !hasExamsRemaining,
  );
  // With large text, the header drops the line that names the year.
  const isYearHidden = useHasLargeText() && verdict.targetYear !== currentYear;
  return (
    <>
      {isYearHidden && (
        <Text variant="caption" color="onSurfaceVariant" className="text-center">
          {t('home.overline', { year: verdict.targetYear })}
        </Text>
      )}
      {verdict.targetYear === currentYear && (
        <Text weight="semibold" className="text-center">
          {t('home.currentYearScope', { year: currentYear })}
        </Text>
      )}
      {unconfirmed && (
        <Text color="onSurfaceVariant" className="text-center">
          {t('home.unconfirmedResults', { year: unconfirmed.year.label })}
        </Text>
      )}
    </>
  );
}
