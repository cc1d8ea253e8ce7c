import Ionicons from '@expo/vector-icons/Ionicons';
import type { ProviderProps } from 'react-native-paper';

import type { IconName } from './Icon';

/** The Material icon names that Paper's calendar requests. */
const ICON_NAMES: Record<string, IconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
  'chevron-down': 'chevron-down',
};

export const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <Ionicons name={ICON_NAMES[String(name)]} size={size} color={color} />,
};
