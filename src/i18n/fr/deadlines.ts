export const deadlines = { reminders: { title: 'Rappels' } };
