import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import {
  getRequiredSessionCount,
  getUnlockId,
  listItemsUnlockedAt,
  listMissingUnlocks,
  type CatalogueItem,
} from '@/domain/sessions/unlocks';
import { useReportFailure } from '@/hooks/app/useAction';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useRecords } from '@/hooks/records/useRecords';

/**
 * Stores every unlock that `completedCount` earns, also when the count was reached across two devices.
 *
 * Only a focused screen stores them, because a stored unlock counts as announced. It announces the
 * result: the latest cube style and cup that it stored, until it loses focus.
 */
export function useUnlockRecording(completedCount: number): CatalogueItem[] {
  const { clock } = useServices();
  const { saveRecords } = useRecordActions();
  const reportFailure = useReportFailure();
  const unlocks = useRecords('unlock');
  const [recordedAtCount, setRecordedAtCount] = useState(0);

  useFocusEffect(
    useCallback(() => {
      const items = listMissingUnlocks(completedCount, unlocks);
      if (items.length === 0) return;
      setRecordedAtCount(Math.max(...items.map(getRequiredSessionCount)));
      const records = items.map((item) => ({
        type: 'unlock' as const,
        entity: { ...item, id: getUnlockId(item), unlockedAt: clock.now() },
      }));
      saveRecords(records).catch(reportFailure);
    }, [completedCount, unlocks, clock, saveRecords, reportFailure]),
  );
  useFocusEffect(useCallback(() => () => setRecordedAtCount(0), []));

  return listItemsUnlockedAt(recordedAtCount);
}
