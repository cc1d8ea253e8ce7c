import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { toContent } from '@/domain/rules/sections';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { unwrapResponse } from '@/services/api/client';

import { useRuleDraft } from './useRuleDraft';

/** Replaces the draft with the content of a published version. */
export function useStartDraftFromVersion(): UseMutationResult<void, Error, number> {
  const { api } = useAccount();
  const active = useRuleSet();
  const { resetDraft } = useRuleDraft();

  return useMutation({
    async mutationFn(version) {
      if (version === active.version) return resetDraft();
      const ruleSet = await unwrapResponse(
        api.GET('/rulesets/versions/{version}', { params: { path: { version } } }),
      );
      return resetDraft(toContent(ruleSet));
    },
  });
}
