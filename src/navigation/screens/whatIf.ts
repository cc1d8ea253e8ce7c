export const whatIfScreens = {};
