import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { runBackgroundPoll } from './src/data/notificationBanners';
import { defineBackgroundPoll } from './src/services/backgroundPoll';
import { createDeviceServices } from './src/services/deviceServices';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

defineBackgroundPoll(() => runBackgroundPoll(services));

registerRootComponent(() => createElement(App, { services }));
