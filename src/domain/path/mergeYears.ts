import { foldText } from '@/domain/input/text';
import { addDeduction, keepDeduction } from '@/domain/planning/deductions';
import { isPassedSubject } from '@/domain/planning/subjects';
import type { AcademicYear, Simulation, Subject, Todo, TypedEntity } from '@/domain/records';

interface YearDependents {
  subjects: Subject[];
  todos: Todo[];
  simulations: Simulation[];
}

/** The figures of `keptYear` are taken to include a passed `subject`. */
function moveSubject(subject: Subject, keptYear: AcademicYear): Subject {
  const moved = { ...subject, yearId: keptYear.id };
  return isPassedSubject(moved) ? addDeduction(moved, keptYear) : keepDeduction(moved, subject, keptYear);
}

/**
 * The records to save before deleting `discardedIds`, so that their content moves to `keptYear`.
 * A subject that both years list would count twice, so only its to-dos move.
 */
export function listMergedRecords(
  keptYear: AcademicYear,
  discardedIds: string[],
  { subjects, todos, simulations }: YearDependents,
): TypedEntity[] {
  const yearId = keptYear.id;
  const keptSubjects = subjects.filter((subject) => subject.yearId === yearId);
  const movedSubjects: Subject[] = [];
  const movedTodos: Todo[] = [];
  for (const discardedId of discardedIds) {
    const idsByName = new Map(
      [...keptSubjects, ...movedSubjects].map(({ name, id }) => [foldText(name), id]),
    );
    for (const subject of subjects.filter((candidate) => candidate.yearId === discardedId)) {
      const subjectId = idsByName.get(foldText(subject.name));
      if (subjectId === undefined) {
        movedSubjects.push(moveSubject(subject, keptYear));
      } else {
        const subjectTodos = todos.filter((todo) => todo.subjectId === subject.id);
        movedTodos.push(...subjectTodos.map((todo) => ({ ...todo, subjectId })));
      }
    }
  }
  return [
    ...movedSubjects.map((entity) => ({ type: 'subject' as const, entity })),
    ...movedTodos.map((entity) => ({ type: 'todo' as const, entity })),
    ...simulations
      .filter((simulation) => discardedIds.includes(simulation.yearId))
      .map((simulation) => ({ type: 'simulation' as const, entity: { ...simulation, yearId } })),
  ];
}
