import type { Theme } from '@/theme/themes';

import { createRequiredContext } from './createRequiredContext';

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
