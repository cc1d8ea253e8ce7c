import { useSyncExternalStore } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { Entity, RecordType } from '@/domain/records';

/** The entities of a type that is loaded at launch, in no guaranteed order. See also `useSessionHistory`. */
export function useRecords<Type extends Exclude<RecordType, 'session'>>(type: Type): Entity<Type>[] {
  const { store } = useAccount();
  // The subscription is synchronous, so a record is on screen by the time that its save resolves.
  return useSyncExternalStore(store.subscribe, () => store.list(type));
}
