import { ScenariosScreen } from '@/screens/whatIf/ScenariosScreen';
import { WhatIfScreen } from '@/screens/whatIf/WhatIfScreen';

export const whatIfScreens = {
  WhatIf: { screen: WhatIfScreen, linking: 'what-if' },
  Scenarios: { screen: ScenariosScreen, linking: 'scenarios' },
};
