import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VerdictComparison } from '@/components/admin/VerdictComparison';
import { VersionNote } from '@/components/admin/VersionNote';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { RuleChange } from '@/domain/rules/announcement';
import { useRuleChange } from '@/hooks/admin/useRuleChange';

export function RuleChangeScreen(): ReactNode {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const { change: pendingChange, acknowledgeRules } = useRuleChange();
  // Acknowledging clears the pending change while the screen is still sliding out.
  const [acknowledgedChange, setAcknowledgedChange] = useState<RuleChange | null>(null);
  const change = pendingChange ?? acknowledgedChange;

  // Only on leaving, so that an announcement that nobody saw returns at the next launch.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        setAcknowledgedChange(pendingChange);
        acknowledgeRules();
      }),
    [navigation, pendingChange, acknowledgeRules],
  );

  const closeButton = <Button label={t('announcement.close')} onPress={() => navigation.goBack()} />;
  if (!change) {
    return (
      <Screen exit="close" footer={closeButton}>
        <EmptyState
          illustration="decree"
          title={t('announcement.emptyTitle')}
          message={t('announcement.emptyMessage')}
        />
      </Screen>
    );
  }

  const hasStatusChanged = change.before.status !== change.after.status;
  return (
    <Screen
      exit="close"
      overline={t('announcement.overline')}
      title={t(hasStatusChanged ? 'announcement.statusTitle' : 'announcement.figuresTitle')}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('announcement.explain')}
            onPress={() => navigation.dispatch(StackActions.replace('Explanation'))}
          />
          {closeButton}
        </>
      }
    >
      <VerdictComparison change={change} />
      <Card title={t('announcement.notes')}>
        {change.versions.map((entry) => (
          <VersionNote key={entry.version} {...entry} />
        ))}
      </Card>
    </Screen>
  );
}
