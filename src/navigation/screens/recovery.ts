export const recoveryScreens = {};
