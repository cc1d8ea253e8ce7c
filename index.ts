import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services = createDeviceServices(apiUrl.replace(/\/$/, ''));
registerRootComponent(() => createElement(App, { services }));
