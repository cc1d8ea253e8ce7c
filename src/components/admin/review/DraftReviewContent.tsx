import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useShowToast } from '@/contexts/ToastContext';
import { isSameEntry, type EntryDifference } from '@/domain/rules/differences';
import { revertEntry } from '@/domain/rules/draft';
import { setEntry } from '@/domain/rules/sections';
import { useDraftReview } from '@/hooks/admin/useDraftReview';
import { usePublishDraft } from '@/hooks/admin/usePublishDraft';
import { useRuleDraft } from '@/hooks/admin/useRuleDraft';
import { useRuleWording } from '@/hooks/admin/useRuleWording';
import { useAction } from '@/hooks/app/useAction';
import { playSuccessHaptic } from '@/services/device/haptics';

import { RebaseNotice } from '../RebaseNotice';
import { DifferenceTile } from './DifferenceTile';
import { PublishSheet } from './PublishSheet';
import { ReviewStatus } from './ReviewStatus';

/** The review of a draft that has at least one difference. */
export function DraftReviewContent(): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { draft, differences, updateContent } = useRuleDraft();
  const baseWording = useRuleWording(draft.base);
  const wording = useRuleWording(draft.content);
  const review = useDraftReview(draft, differences);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const version = draft.base.version + 1;

  const publication = usePublishDraft((ruleSet) => {
    playSuccessHaptic();
    showToast({ message: t('publish.done', { version: ruleSet.version }) });
    // The maintainer may have left for an entry form during the request.
    if (navigation.isFocused()) navigation.navigate('RulesAdmin', undefined, { pop: true });
  });
  const restore = useAction((difference: EntryDifference) =>
    updateContent(({ content }) => setEntry(content, difference, difference.after)),
  );
  const revert = useAction(async (difference: EntryDifference) => {
    await updateContent((current) => revertEntry(current, difference));
    showToast({
      message: t('review.reverted'),
      action: { label: t('common:actions.undo'), onPress: () => restore.run(difference) },
    });
  });

  return (
    <Screen
      title={t('review.title')}
      footer={
        <Button
          label={t('publish.title', { version })}
          isDisabled={review.state !== 'valid'}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <RebaseNotice draft={draft} />
      <ReviewStatus review={review} wording={wording} />
      <SectionTitle>
        {t('review.differences', { count: differences.length, version: draft.base.version })}
      </SectionTitle>
      {differences.map((difference) => (
        <DifferenceTile
          key={`${difference.section}/${difference.entryKey}`}
          difference={difference}
          hasConflict={draft.conflicts.some((conflict) => isSameEntry(conflict, difference))}
          baseWording={baseWording}
          wording={wording}
          onRevert={() => revert.run(difference)}
        />
      ))}
      {isSheetOpen && review.state === 'valid' && (
        <PublishSheet
          version={version}
          impact={review.impact}
          wording={wording}
          isPending={publication.isPending}
          error={publication.error}
          onPublish={publication.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
