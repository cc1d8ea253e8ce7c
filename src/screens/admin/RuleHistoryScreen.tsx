import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeFailure } from '@/components/admin/describeFailure';
import { VersionNote } from '@/components/admin/VersionNote';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useShowToast } from '@/contexts/ToastContext';
import { listVersions } from '@/domain/rules/announcement';
import { useRuleDraft } from '@/hooks/admin/useRuleDraft';
import { useStartDraftFromVersion } from '@/hooks/admin/useStartDraftFromVersion';
import { useRuleSet } from '@/hooks/records/useRuleSet';

export function RuleHistoryScreen(): ReactNode {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const ruleSet = useRuleSet();
  const count = useRuleDraft().differences.length;
  const start = useStartDraftFromVersion();

  async function startDraft(version: number): Promise<void> {
    const question = {
      title: t('history.replaceTitle'),
      message: t('discard.message', { count }),
      confirmLabel: t('history.replace'),
      isDestructive: true,
    };
    if (count > 0 && !(await confirm(question))) return;
    start.mutate(version, {
      onError: (error) => showToast({ message: describeFailure(error, t), isError: true }),
      onSuccess() {
        showToast({ message: t('history.started', { version }) });
        navigation.navigate('RulesAdmin', undefined, { pop: true });
      },
    });
  }

  return (
    <Screen title={t('history.title')}>
      <Text color="onSurfaceVariant" className="px-1">
        {t('history.help')}
      </Text>
      {listVersions(ruleSet).map((entry) => (
        <Card key={entry.version} tone={entry.version === ruleSet.version ? 'primary' : undefined}>
          {entry.version === ruleSet.version && (
            <View className="flex-row">
              <Badge label={t('history.active')} icon="checkmark-circle" tone="eligible" />
            </View>
          )}
          <VersionNote {...entry} />
          <Button
            variant="secondary"
            label={t('history.start', { version: entry.version })}
            isLoading={start.isPending && start.variables === entry.version}
            onPress={() => void startDraft(entry.version)}
          />
        </Card>
      ))}
    </Screen>
  );
}
