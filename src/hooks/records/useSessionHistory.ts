import { useSuspenseQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { useProvidedEntities } from '@/contexts/RecordsContext';
import type { StudySession } from '@/domain/records';

/** The study sessions, in no guaranteed order. A launch skips them, so the first use suspends. */
export function useSessionHistory(): StudySession[] {
  const { store } = useAccount();
  useSuspenseQuery({
    queryKey: ['records', 'session'],
    queryFn: () => store.loadHistory().then(() => true),
    initialData: store.isLoaded('session') || undefined,
    staleTime: 'static',
  });
  return useProvidedEntities('session');
}
