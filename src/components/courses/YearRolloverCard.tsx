import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepCard } from '@/components/recovery/StepCard';
import { useRollover } from '@/hooks/courses/useRollover';

/** Missing results make the verdict wrong, so this request cannot be dismissed. */
export function YearRolloverCard(): ReactNode {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const rollover = useRollover();
  if (!rollover || rollover.units.length === 0) return null;
  return (
    <StepCard
      overline={t('rollover.overline')}
      title={t('rollover.title', { year: rollover.currentLabel })}
      message={t('rollover.resultsMessage', { year: rollover.pastLabel })}
      actionLabel={t('rollover.enterResults')}
      onPress={() => navigation.navigate('YearRollover')}
    />
  );
}
