import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftCard } from '@/components/admin/DraftCard';
import { RebaseNotice } from '@/components/admin/RebaseNotice';
import { SectionGroup } from '@/components/admin/SectionGroup';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/contexts/ConfirmContext';
import { EMPTY_CHANGE_NOTE, useChangeNote } from '@/hooks/admin/useChangeNote';
import { useRuleDraft } from '@/hooks/admin/useRuleDraft';
import { useAction } from '@/hooks/app/useAction';

export function RulesAdminScreen(): ReactNode {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { draft, differences, resetDraft } = useRuleDraft();
  const [, setChangeNote] = useChangeNote();
  const count = differences.length;

  const discard = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message', { count }),
      confirmLabel: t('discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) await Promise.all([resetDraft(), setChangeNote(EMPTY_CHANGE_NOTE)]);
  });

  return (
    <Screen
      title={t('home.title')}
      footer={
        count > 0 && <Button label={t('home.review')} onPress={() => navigation.navigate('RuleReview')} />
      }
    >
      <DraftCard changeCount={count} />
      {count > 0 && <RebaseNotice draft={draft} />}
      <SectionGroup group="verdict" differences={differences} />
      <SectionGroup group="recovery" differences={differences} />
      <SectionGroup group="general" differences={differences} />
      <ListGroup title={t('groups.followUp')}>
        <ListRow
          icon="time"
          title={t('history.title')}
          subtitle={t('history.hint')}
          onPress={() => navigation.navigate('RuleHistory')}
        />
        <ListRow
          icon="file-tray-full"
          tone="incomplete"
          title={t('home.inbox')}
          subtitle={t('home.inboxHint')}
          onPress={() => navigation.navigate('ReportsInbox')}
        />
        {count > 0 && (
          <ListRow icon="trash" title={t('discard.action')} isDestructive onPress={discard.run} />
        )}
      </ListGroup>
    </Screen>
  );
}
