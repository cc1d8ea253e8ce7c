import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { getCitation, getParameter, type Verdict } from '@/domain/eligibility';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { SourceLink } from './SourceLink';

/** Explains the jury's exception while the regular block 1 milestone is at stake this year. */
export function JuryNotice({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation('verdict');
  const ruleSet = useRuleSet();
  const isAtStake = verdict.trace.milestones.some(
    ({ kind, missing, dueEnrolment }) =>
      kind === 'block_one' && missing > 0 && dueEnrolment === verdict.enrolmentCount,
  );
  if (!isAtStake || (verdict.status !== 'at_risk' && verdict.reason !== 'jury_decision')) return null;

  const message = t('why.juryHint', {
    blockOneCredits: getParameter(ruleSet, 'juryMinBlockOneCredits'),
    totalCredits: getParameter(ruleSet, 'juryMinTotalCredits'),
    firstYearCredits: getParameter(ruleSet, 'blockOnePriorityCredits'),
  });
  return (
    <Notice icon="people-outline" message={message}>
      <SourceLink {...getCitation(ruleSet, 'jury_decision')} isCompact className="-my-2.5" />
    </Notice>
  );
}
