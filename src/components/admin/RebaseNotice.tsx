import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { RuleDraft } from '@/domain/rules/draft';

export function RebaseNotice({ draft }: { draft: RuleDraft }): ReactNode {
  const { t } = useTranslation('admin');
  if (!draft.isRebased) return null;
  const hasConflicts = draft.conflicts.length > 0;
  return (
    <Notice
      icon="git-merge-outline"
      tone={hasConflicts ? 'atRisk' : 'link'}
      title={t('rebase.title', { version: draft.base.version })}
      message={t(hasConflicts ? 'rebase.withConflicts' : 'rebase.clean')}
    />
  );
}
