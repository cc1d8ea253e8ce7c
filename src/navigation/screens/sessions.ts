export const sessionsTabs = {};

export const sessionsScreens = {};
