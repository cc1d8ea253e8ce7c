export const deadlinesScreens = {};
