import { ExplanationScreen } from '@/screens/verdict/ExplanationScreen';
import { HomeScreen } from '@/screens/verdict/HomeScreen';

export const verdictTabs = { Home: { screen: HomeScreen, linking: '' } };

export const verdictScreens = { Explanation: { screen: ExplanationScreen, linking: 'why' } };
