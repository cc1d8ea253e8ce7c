import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { Services } from '@/services/device/services';

import { DEV_API_PORT } from './ports';
import { createPreviewServices } from './preview/createPreviewServices';

function createDevServices(): Services {
  if (Platform.OS === 'web') return createPreviewServices();
  // `localhost` on a phone is the phone; `hostUri` is the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return createDeviceServices(`http://${hostname}:${DEV_API_PORT}`);
}

const services = createDevServices();
registerRootComponent(() => createElement(App, { services }));
