import { listMergedRecords } from '@/domain/path/mergeYears';
import type { AcademicYear } from '@/domain/records';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useRecords } from '@/hooks/records/useRecords';

/** The returned function keeps one of `duplicates`, and moves the content of the others to it. */
export function useMergeYears(): (keptYear: AcademicYear, duplicates: AcademicYear[]) => Promise<void> {
  const subjects = useRecords('subject');
  const todos = useRecords('todo');
  const simulations = useRecords('simulation');
  const { saveRecords, deleteRecord } = useRecordActions();

  return async (keptYear, duplicates) => {
    const discardedIds = duplicates.map(({ id }) => id).filter((id) => id !== keptYear.id);
    // Deletion cascades, so the move is stored first.
    await saveRecords(listMergedRecords(keptYear, discardedIds, { subjects, todos, simulations }));
    for (const id of discardedIds) await deleteRecord('year', id);
  };
}
