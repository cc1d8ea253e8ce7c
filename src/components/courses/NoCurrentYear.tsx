import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatAcademicYear, getCurrentStartYear } from '@/domain/eligibility';
import { useToday } from '@/hooks/calendar/useToday';
import { useRollover } from '@/hooks/courses/useRollover';
import { useRuleSet } from '@/hooks/records/useRuleSet';

export function NoCurrentYear(): ReactNode {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const rollover = useRollover();
  const startYear = getCurrentStartYear(useToday(), useRuleSet());
  return (
    <EmptyState
      illustration="path"
      title={t('noYear.title', { year: formatAcademicYear(startYear) })}
      message={t('noYear.message')}
    >
      <Button
        label={t('noYear.action')}
        onPress={() =>
          rollover ? navigation.navigate('YearRollover') : navigation.navigate('YearEditor', { startYear })
        }
      />
    </EmptyState>
  );
}
