import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftReviewContent } from '@/components/admin/review/DraftReviewContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useRuleDraft } from '@/hooks/admin/useRuleDraft';

export function RuleReviewScreen(): ReactNode {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const { draft, differences } = useRuleDraft();
  // A new base version closes the publication sheet, so that the rebased draft is reviewed again.
  if (differences.length > 0) return <DraftReviewContent key={draft.base.version} />;

  return (
    <Screen title={t('review.title')}>
      <EmptyState
        illustration="decree"
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage', { version: draft.base.version })}
      >
        <Button
          label={t('review.backToRules')}
          onPress={() => navigation.navigate('RulesAdmin', undefined, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}
