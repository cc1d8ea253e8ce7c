import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { Schemas } from '@/domain/records';
import type { EntryDifference } from '@/domain/rules/differences';
import type { RuleDraft } from '@/domain/rules/draft';
import { locateIssue, type DraftIssue } from '@/domain/rules/issues';
import { ApiError, hasErrorCode } from '@/services/api/apiError';
import { unwrapResponse } from '@/services/api/client';

const POLL_INTERVAL_MS = 1000;

export type DraftReview =
  | { state: 'checking' }
  | { state: 'invalid'; issues: DraftIssue[] }
  | { state: 'failed'; error: Error; retry: () => void }
  | { state: 'valid'; impact: Schemas['ImpactPreview'] };

/** Has the server validate the draft, then follows the count of its impact until it is finished. */
export function useDraftReview(draft: RuleDraft, differences: EntryDifference[]): DraftReview {
  const { api, syncClient } = useAccount();
  const { base, content } = draft;

  const validation = useQuery({
    queryKey: ['ruleDraftValidation', base.version, differences],
    async queryFn() {
      try {
        return await unwrapResponse(
          api.POST('/rulesets/previews', { body: { baseVersion: base.version, content } }),
        );
      } catch (error) {
        // The newer version rebases the draft, which changes this query's key.
        if (hasErrorCode(error, 'conflict')) await syncClient.syncNow();
        throw error;
      }
    },
    // Fetching again would restart the count.
    staleTime: 'static',
    gcTime: 0,
  });

  const previewId = validation.data?.id;
  const progress = useQuery({
    queryKey: ['impactPreview', previewId],
    queryFn: previewId
      ? () =>
          unwrapResponse(
            api.GET('/rulesets/previews/{preview_id}', { params: { path: { preview_id: previewId } } }),
          )
      : skipToken,
    refetchInterval: ({ state }) => (state.data?.isFinished || state.error ? false : POLL_INTERVAL_MS),
    staleTime: 'static',
    gcTime: 0,
  });

  const error = validation.error ?? progress.error;
  if (validation.isFetching) return { state: 'checking' };
  if (!error)
    return validation.data
      ? { state: 'valid', impact: progress.data ?? validation.data }
      : { state: 'checking' };

  const issues = (error instanceof ApiError ? error.fields : []).flatMap(
    (field) => locateIssue(draft, field) ?? [],
  );
  return issues.length > 0
    ? { state: 'invalid', issues }
    : { state: 'failed', error, retry: () => void validation.refetch() };
}
