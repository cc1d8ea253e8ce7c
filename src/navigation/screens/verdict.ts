export const verdictTabs = {};

export const verdictScreens = {};
