import { useMemo } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { RecordStore } from '@/services/storage/recordStore';

type RecordActions = Pick<RecordStore, 'saveRecord' | 'saveRecords' | 'deleteRecord'>;

/** Each action resolves once the change is stored on the device, and rejects on a storage error. */
export function useRecordActions(): RecordActions {
  const { store } = useAccount();
  return useMemo<RecordActions>(
    () => ({
      saveRecord: (type, entity) => store.saveRecord(type, entity),
      saveRecords: (entities) => store.saveRecords(entities),
      deleteRecord: (type, id, updatedEntities) => store.deleteRecord(type, id, updatedEntities),
    }),
    [store],
  );
}
