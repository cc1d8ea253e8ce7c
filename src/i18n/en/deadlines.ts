import type { deadlines as french } from '../fr/deadlines';

export const deadlines: typeof french = { reminders: { title: 'Reminders' } };
