import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { RuleSet } from '@/domain/records';
import { useReportFailure } from '@/hooks/app/useAction';
import { unwrapResponse } from '@/services/api/client';

import { EMPTY_CHANGE_NOTE, useChangeNote, type ChangeNote } from './useChangeNote';
import { useRuleDraft } from './useRuleDraft';

/** A failure leaves the draft and its note as they are. */
export function usePublishDraft(
  onPublished: (ruleSet: RuleSet) => void,
): UseMutationResult<RuleSet, Error, ChangeNote> {
  const { api, syncClient } = useAccount();
  const { draft, resetDraft } = useRuleDraft();
  const [, setChangeNote] = useChangeNote();
  const reportFailure = useReportFailure();

  return useMutation({
    mutationFn: (changeNote) =>
      unwrapResponse(
        api.POST('/rulesets', {
          body: { baseVersion: draft.base.version, content: draft.content, changeNote },
        }),
      ),
    onSuccess(ruleSet) {
      onPublished(ruleSet);
      Promise.all([resetDraft(), setChangeNote(EMPTY_CHANGE_NOTE)]).catch(reportFailure);
    },
    // After a conflict too, since the newer version rebases the draft.
    onSettled: () => void syncClient.syncNow(),
  });
}
