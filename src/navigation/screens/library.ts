export const libraryTabs = {};

export const libraryScreens = {};
