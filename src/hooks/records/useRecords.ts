import { useSuspenseQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { Entity, RecordType } from '@/domain/records';

/** The entities of a type, in no guaranteed order. Suspends only for `session`, on its first use. */
export function useRecords<Type extends RecordType>(type: Type): Entity<Type>[] {
  const { store } = useAccount();
  useSuspenseQuery({
    queryKey: ['records', type],
    queryFn: () => store.loadHistory().then(() => true),
    initialData: store.isLoaded(type) || undefined,
    staleTime: 'static',
  });
  // The subscription is synchronous, so a record is on screen by the time that its save resolves.
  return useSyncExternalStore(store.subscribe, () => store.list(type));
}
