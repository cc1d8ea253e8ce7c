import { useState } from 'react';

import type { Letter } from '@/domain/records';
import { useReportFailure } from '@/hooks/app/useAction';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useRecordActions } from '@/hooks/records/useRecordActions';

interface Autosave {
  autosave: (letter: Letter) => void;
  /** Rejects on a storage error. */
  saveBeforeExit: (letter: Letter) => Promise<void>;
}

/** Saves a letter as it is typed. While the latest save has failed, leaving the screen asks first. */
export function useAutosave(): Autosave {
  const { saveRecord } = useRecordActions();
  const reportFailure = useReportFailure();
  const [hasFailed, setHasFailed] = useState(false);
  const allowExit = useDiscardGuard(hasFailed);
  return {
    autosave(letter) {
      saveRecord('letter', letter).then(
        () => setHasFailed(false),
        () => {
          setHasFailed(true);
          reportFailure();
        },
      );
    },
    async saveBeforeExit(letter) {
      await saveRecord('letter', letter);
      allowExit();
    },
  };
}
