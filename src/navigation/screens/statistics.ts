import { StatisticsScreen } from '@/screens/statistics/StatisticsScreen';

export const statisticsTabs = {
  Statistics: { screen: StatisticsScreen, linking: 'statistics' },
};
