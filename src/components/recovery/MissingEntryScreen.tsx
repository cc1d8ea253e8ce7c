import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** Stands in for a record deleted on another device, or an entry that a new rule set dropped. */
export function MissingEntryScreen(): ReactNode {
  const { t } = useTranslation('recovery');
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState illustration="error" title={t('missing.title')} message={t('missing.message')}>
        <Button
          label={t('missing.action')}
          onPress={() => navigation.dispatch(StackActions.popTo('RecoveryPlan'))}
        />
      </EmptyState>
    </Screen>
  );
}
