import { useEffect, useMemo } from 'react';

import { listDifferences, type EntryDifference } from '@/domain/rules/differences';
import { createDraft, rebaseDraft, type RuleDraft } from '@/domain/rules/draft';
import { toContent, type RuleSetContent } from '@/domain/rules/sections';
import { useReportFailure } from '@/hooks/app/useAction';
import { useLocalValue } from '@/hooks/records/useLocalValue';
import { useRuleSet } from '@/hooks/records/useRuleSet';

interface RuleDraftState {
  draft: RuleDraft;
  differences: EntryDifference[];
  updateContent: (computeContent: (draft: RuleDraft) => RuleSetContent) => Promise<void>;
  /** Drops every change, and starts again from `content` or else from the active version. */
  resetDraft: (content?: RuleSetContent) => Promise<void>;
  /** Drops the draft unless it differs from `submittedContent`. A rebase then leaves only the later edits. */
  clearPublishedDraft: (submittedContent: RuleSetContent) => Promise<void>;
}

function resolveDraft(storedDraft: RuleDraft | null, active: RuleSetContent): RuleDraft {
  return storedDraft ? rebaseDraft(storedDraft, active) : createDraft(active);
}

/** The maintainer's draft. It is kept on the device, and always based on the active version. */
export function useRuleDraft(): RuleDraftState {
  const ruleSet = useRuleSet();
  const active = useMemo(() => toContent(ruleSet), [ruleSet]);
  const reportFailure = useReportFailure();
  const [storedDraft, setStoredDraft] = useLocalValue<RuleDraft | null>('ruleDraft', null);

  // Without this write, a change that is now published would return once a later version reverted it.
  useEffect(() => {
    setStoredDraft((current) => current && rebaseDraft(current, active)).catch(reportFailure);
  }, [active, setStoredDraft, reportFailure]);

  return useMemo(() => {
    const draft = resolveDraft(storedDraft, active);
    return {
      draft,
      differences: listDifferences(draft.base, draft.content),
      updateContent: (computeContent) =>
        setStoredDraft((current) => {
          const currentDraft = resolveDraft(current, active);
          return { ...currentDraft, content: computeContent(currentDraft) };
        }),
      resetDraft: (content) => setStoredDraft(content ? createDraft(active, content) : null),
      clearPublishedDraft: (submittedContent) =>
        setStoredDraft((current) =>
          current && listDifferences(submittedContent, current.content).length > 0 ? current : null,
        ),
    };
  }, [active, storedDraft, setStoredDraft]);
}
