import { suggestTasks } from '@/domain/sessions/suggestions';

const LAW = { id: 'law', examDate: null };
const HISTORY = { id: 'history', examDate: null };

function createTodo(id, overrides = {}) {
  return { id, subjectId: 'law', text: id, done: false, createdAt: 0, ...overrides };
}

function listSuggestions(overrides) {
  return suggestTasks({
    subject: LAW,
    rankedSubjects: [HISTORY, LAW],
    todos: [],
    tasks: [],
    today: '2027-01-10',
    getIdeaText: (code) => code,
    ...overrides,
  });
}

test('the two oldest open to-dos of the subject come before an idea', () => {
  const todos = [
    createTodo('newest', { createdAt: 3 }),
    createTodo('second', { createdAt: 2 }),
    createTodo('first', { createdAt: 1 }),
    createTodo('done', { done: true }),
    createTodo('other', { subjectId: 'history' }),
  ];
  expect(listSuggestions({ todos })).toEqual([
    { text: 'first', todoId: 'first' },
    { text: 'second', todoId: 'second' },
    { text: 'cleanNotes', todoId: null },
  ]);
});

test.each([
  ['2027-01-09', 'cleanNotes'],
  ['2027-01-10', 'skimSummaries'],
  ['2027-01-11', 'skimSummaries'],
  ['2027-01-12', 'pastExam'],
  ['2027-01-17', 'pastExam'],
  ['2027-01-18', 'planRevision'],
  ['2027-02-07', 'planRevision'],
  ['2027-02-08', 'cleanNotes'],
])('with an exam on %s, the first idea is %s', (examDate, expected) => {
  expect(listSuggestions({ subject: { ...LAW, examDate } })[0].text).toBe(expected);
});

test('without a subject, to-dos follow the ranking of their subjects', () => {
  const todos = [createTodo('law'), createTodo('history', { subjectId: 'history' })];
  expect(listSuggestions({ subject: undefined, todos }).map(({ text }) => text)).toEqual([
    'history',
    'law',
    'planWeek',
  ]);
});

test('without any course, there are three general ideas', () => {
  expect(listSuggestions({ subject: undefined, rankedSubjects: [] }).map(({ text }) => text)).toEqual([
    'planWeek',
    'recall',
    'cleanNotes',
  ]);
});

test('repeated requests offer each to-do and idea once, then nothing', () => {
  const todos = Array.from({ length: 20 }, (_, index) => createTodo(`todo ${index}`));
  const tasks = [];
  for (let request = 0; request < 12; request += 1) tasks.push(...listSuggestions({ todos, tasks }));
  expect(tasks).toHaveLength(27);
  expect(new Set(tasks.map(({ text }) => text)).size).toBe(27);
});
