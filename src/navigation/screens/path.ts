export const pathScreens = {};
