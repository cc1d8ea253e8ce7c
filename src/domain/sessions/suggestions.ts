import { countDaysBetween, type PlainDate } from '@/domain/calendar/plainDate';
import { foldText } from '@/domain/input/text';
import type { Subject, Todo } from '@/domain/records';

import type { SessionTask } from './runningSession';

const IDEA_CODES = {
  general: [
    'planWeek',
    'recall',
    'cleanNotes',
    'hardestPoint',
    'flashcards',
    'listQuestions',
    'explainAloud',
  ],
  distant: ['cleanNotes', 'summarise', 'flashcards', 'readAhead', 'listQuestions', 'mindMap', 'recall'],
  near: ['planRevision', 'recall', 'exercises', 'summarise', 'explainAloud', 'hardestPoint', 'flashcards'],
  imminent: ['pastExam', 'reviewMistakes', 'selfTest', 'likelyQuestions', 'onePage', 'explainAloud'],
  eve: ['skimSummaries', 'selfTest', 'reviewMistakes', 'packBag', 'onePage'],
} as const;

type StudyStage = keyof typeof IDEA_CODES;
type IdeaCode = (typeof IDEA_CODES)[StudyStage][number];
type TaskSuggestion = Pick<SessionTask, 'text' | 'todoId'>;

const SUGGESTION_COUNT = 3;

interface SuggestionInput {
  subject: Subject | undefined;
  /** The subjects whose to-dos are offered when `subject` is undefined, highest priority first. */
  rankedSubjects: readonly Subject[];
  todos: readonly Todo[];
  tasks: readonly SessionTask[];
  today: PlainDate;
  getIdeaText: (code: IdeaCode) => string;
}

function getStudyStage(subject: Subject | undefined, today: PlainDate): StudyStage {
  if (!subject) return 'general';
  if (subject.examDate === null) return 'distant';
  const daysToExam = countDaysBetween(today, subject.examDate);
  if (daysToExam < 0 || daysToExam > 28) return 'distant';
  if (daysToExam > 7) return 'near';
  return daysToExam > 1 ? 'imminent' : 'eve';
}

function listOpenTodos(subjects: readonly Subject[], todos: readonly Todo[]): Todo[] {
  return subjects.flatMap(({ id }) =>
    todos.filter((todo) => todo.subjectId === id && !todo.done).sort((a, b) => a.createdAt - b.createdAt),
  );
}

/** Up to three tasks that `tasks` lacks: the oldest open to-dos, and at least one idea suited to the exam's nearness. */
export function suggestTasks({
  subject,
  rankedSubjects,
  todos,
  tasks,
  today,
  getIdeaText,
}: SuggestionInput): TaskSuggestion[] {
  const listedTodoIds = new Set(tasks.map((task) => task.todoId));
  const listedTexts = new Set(tasks.map((task) => foldText(task.text)));

  const ideas = IDEA_CODES[getStudyStage(subject, today)]
    .map((code) => ({ text: getIdeaText(code), todoId: null }))
    .filter((idea) => !listedTexts.has(foldText(idea.text)));
  const todoSuggestions = listOpenTodos(subject ? [subject] : rankedSubjects, todos)
    .filter((todo) => !listedTodoIds.has(todo.id))
    .slice(0, ideas.length > 0 ? SUGGESTION_COUNT - 1 : SUGGESTION_COUNT)
    .map((todo) => ({ text: todo.text, todoId: todo.id }));

  return [...todoSuggestions, ...ideas].slice(0, SUGGESTION_COUNT);
}
