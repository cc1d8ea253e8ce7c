import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { RuleSet } from '@/domain/records';
import { areValuesEqual } from '@/domain/rules/values';
import { useReportFailure } from '@/hooks/app/useAction';
import { unwrapResponse } from '@/services/api/client';

import { EMPTY_CHANGE_NOTE, useChangeNote, type ChangeNote } from './useChangeNote';
import { useRuleDraft } from './useRuleDraft';

/** A failure leaves the draft and its note as they are. A success keeps what was edited during the request. */
export function usePublishDraft(
  onPublished: (ruleSet: RuleSet) => void,
): UseMutationResult<RuleSet, Error, ChangeNote> {
  const { api, syncClient } = useAccount();
  const { draft, clearPublishedDraft } = useRuleDraft();
  const [storedNote, setStoredNote] = useChangeNote();
  const reportFailure = useReportFailure();

  return useMutation({
    mutationFn: (changeNote) =>
      unwrapResponse(
        api.POST('/rulesets', {
          body: { baseVersion: draft.base.version, content: draft.content, changeNote },
        }),
      ),
    onMutate: () => ({ content: draft.content, note: storedNote }),
    onSuccess(ruleSet, _, submitted) {
      onPublished(ruleSet);
      Promise.all([
        clearPublishedDraft(submitted.content),
        setStoredNote((note) => (areValuesEqual(note, submitted.note) ? EMPTY_CHANGE_NOTE : note)),
      ]).catch(reportFailure);
    },
    // After a conflict too, since the newer version rebases the draft.
    onSettled: () => void syncClient.syncNow(),
  });
}
