import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/features/shell/AppRoot';

import { BillingPanel } from './BillingPanel';
import { createDevServices } from './dev-services';

const services = createDevServices();
const routes = require.context('../app');

registerRootComponent(() => (
  <AppRoot services={services} routes={routes}>
    <BillingPanel />
  </AppRoot>
));
