import { useProvidedEntities } from '@/contexts/RecordsContext';
import type { Entity, RecordType } from '@/domain/records';

/** The entities of a type that is loaded at launch, in no guaranteed order. See also `useSessionHistory`. */
export function useRecords<Type extends Exclude<RecordType, 'session'>>(type: Type): Entity<Type>[] {
  return useProvidedEntities(type);
}
