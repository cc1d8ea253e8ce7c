import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';

import { useReportFailure } from '@/hooks/app/useAction';
import { useLocalValue } from '@/hooks/records/useLocalValue';

interface GradeDraft {
  /** What is typed in each row, by `OpenUnit.key`. */
  texts: Record<string, string>;
  /** The saved simulation that the draft was opened from. */
  simulationId: string | null;
}

/** The grades being tried. They stay on the device, so leaving the screen loses nothing. */
export function useGradeDraft(): [GradeDraft, Dispatch<SetStateAction<GradeDraft>>] {
  const [storedDraft, storeDraft] = useLocalValue<GradeDraft>('whatIf.draft', {
    texts: {},
    simulationId: null,
  });
  // A text input needs its value in the same render, before the write has finished.
  const [draft, setDraft] = useState(storedDraft);
  const reportFailure = useReportFailure();

  useEffect(() => {
    storeDraft(draft).catch(reportFailure);
  }, [draft, storeDraft, reportFailure]);
  return [draft, setDraft];
}
