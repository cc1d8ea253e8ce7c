export const coursesTabs = {};

export const coursesScreens = {};
