import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getUnlockId, listMissingUnlocks } from '@/domain/sessions/unlocks';
import { useReportFailure } from '@/hooks/app/useAction';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useRecords } from '@/hooks/records/useRecords';

/** Stores every unlock that `completedCount` earns, also when the count was reached across two devices. */
export function useUnlockRecording(completedCount: number): void {
  const { clock } = useServices();
  const { saveRecords } = useRecordActions();
  const reportFailure = useReportFailure();
  const unlocks = useRecords('unlock');

  useEffect(() => {
    const records = listMissingUnlocks(completedCount, unlocks).map((item) => ({
      type: 'unlock' as const,
      entity: { ...item, id: getUnlockId(item), unlockedAt: clock.now() },
    }));
    if (records.length > 0) saveRecords(records).catch(reportFailure);
  }, [completedCount, unlocks, clock, saveRecords, reportFailure]);
}
