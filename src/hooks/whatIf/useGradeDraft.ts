import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useReportFailure } from '@/hooks/app/useAction';

interface GradeDraft {
  /** What is typed in each row, by `OpenUnit.key`. */
  texts: Record<string, string>;
  /** The saved simulation that the draft was opened from. */
  simulationId: string | null;
}

const STORAGE_KEY = 'whatIf.draft';
const EMPTY_DRAFT: GradeDraft = { texts: {}, simulationId: null };

/** The grades being tried. They stay on the device, so leaving the screen loses nothing. */
export function useGradeDraft(): [GradeDraft, Dispatch<SetStateAction<GradeDraft>>] {
  const { localValues } = useAccount();
  // Not `useLocalValue`: a text input needs its value before the write has finished, and no render after it.
  const [draft, setDraft] = useState(() => localValues.get<GradeDraft>(STORAGE_KEY) ?? EMPTY_DRAFT);
  const reportFailure = useReportFailure();

  useEffect(() => {
    localValues.set(STORAGE_KEY, draft).catch(reportFailure);
  }, [draft, localValues, reportFailure]);
  return [draft, setDraft];
}
