import { EligibilityQuestionsScreen } from '@/screens/path/EligibilityQuestionsScreen';
import { PathScreen } from '@/screens/path/PathScreen';
import { YearEditorScreen } from '@/screens/path/YearEditorScreen';

import { MODAL_OPTIONS } from '../screenOptions';

export const pathScreens = {
  Path: { screen: PathScreen, linking: 'path' },
  YearEditor: {
    screen: YearEditorScreen,
    linking: { path: 'path/year', parse: { startYear: Number } },
    options: MODAL_OPTIONS,
  },
  EligibilityQuestions: {
    screen: EligibilityQuestionsScreen,
    linking: 'path/questions',
    options: MODAL_OPTIONS,
  },
};
