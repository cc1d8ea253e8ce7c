import { findAcceptedAppeal } from '@/domain/recovery/nextStep';
import type { TrackedRefusal } from '@/domain/recovery/refusal';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useVerdict } from '@/hooks/verdict/useVerdict';

import { useTrackedRefusals } from './useTrackedRefusals';

/** The most urgent open refusal, or else the accepted appeal that supersedes the verdict's advice. */
export function useCurrentRefusal(): TrackedRefusal | undefined {
  const trackedRefusals = useTrackedRefusals();
  const verdict = useVerdict();
  const ruleSet = useRuleSet();
  return (
    trackedRefusals.find(({ isOpen }) => isOpen) ?? findAcceptedAppeal(trackedRefusals, verdict, ruleSet)
  );
}
