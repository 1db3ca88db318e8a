import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/components/App';
import { createDeviceServices } from './src/libs/services/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
