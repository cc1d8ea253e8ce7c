import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { listExceededCapacities } from '@/domain/planning/listing';
import { useCurrentYears } from '@/hooks/courses/useCurrentYears';
import { useRecords } from '@/hooks/records/useRecords';
import { useRuleSet } from '@/hooks/records/useRuleSet';

/** Shown when the subjects contradict the year that they belong to. */
export function ListingWarnings(): ReactNode {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const subjects = useRecords('subject');
  const ruleSet = useRuleSet();
  return useCurrentYears().flatMap((summary) =>
    listExceededCapacities(summary, subjects, ruleSet).map(({ scope, listedCredits, availableCredits }) => (
      <Notice
        key={summary.year.id + scope}
        icon="warning-outline"
        tone="atRisk"
        title={t('excess.title')}
        message={t(`excess.${scope}`, { listed: listedCredits, available: availableCredits })}
      >
        {scope === 'total' && (
          <Button
            variant="ghost"
            label={t('excess.editYear')}
            className="-ml-4 self-start"
            onPress={() => navigation.navigate('YearEditor', { yearId: summary.year.id })}
          />
        )}
      </Notice>
    )),
  );
}
