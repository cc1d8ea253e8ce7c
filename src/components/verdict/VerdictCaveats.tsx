import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { getAcademicYearLabel, getStartYear, type Verdict } from '@/domain/eligibility';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { useToday } from '@/hooks/calendar/useToday';
import { usePathSummary } from '@/hooks/path/usePathSummary';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useProgrammeLabel } from '@/hooks/verdict/useProgrammeLabel';

// Prevents a line break inside a year label.
const WORD_JOINER = '\u2060';

/** Qualifies the status: which year and cycle it is for, and what the path leaves unconfirmed. */
export function VerdictCaveats({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation('verdict');
  const currentYear = getAcademicYearLabel(useToday(), useRuleSet());
  const formatProgramme = useProgrammeLabel();
  const path = usePathSummary();
  const futureYear = path.find(({ startYear }) => startYear > getStartYear(currentYear));
  // The engine reads a past year's figures as final, although the student never confirmed them.
  const unconfirmed = path.find(
    ({ year, hasExamsRemaining }) => year.hasExamsRemaining && !hasExamsRemaining,
  );
  // With large text, the header drops the line that names the year.
  const isYearHidden = useHasLargeText() && verdict.targetYear !== currentYear;
  return (
    <>
      {isYearHidden && (
        <Text variant="caption" color="onSurfaceVariant" className="text-center">
          {t('home.overline', { year: verdict.targetYear.replace('-', `-${WORD_JOINER}`) })}
        </Text>
      )}
      {verdict.targetYear === currentYear && (
        <Text weight="semibold" className="text-center">
          {t('home.currentYearScope', { year: currentYear })}
        </Text>
      )}
      {verdict.otherCycleVerdict && verdict.programme && (
        <Text weight="semibold" className="text-center">
          {formatProgramme(verdict.programme)}
        </Text>
      )}
      {futureYear && (
        <Text color="onSurfaceVariant" className="text-center">
          {t('home.futureYear', { year: futureYear.year.label })}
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
