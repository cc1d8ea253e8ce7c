import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const MODAL_OPTIONS: NativeStackNavigationOptions = { presentation: 'modal' };
