export const statisticsTabs = {};
