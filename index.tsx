import { registerRootComponent } from 'expo';

import { createNativeServices } from '@Services/Native/createNativeServices';

import { App } from './App';

const services = createNativeServices();

registerRootComponent(() => <App services={services} />);
