import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { AppRoot } from '@/features/shell/AppRoot';
import { createBillingServices } from '@/services/billing-services';
import { createDeviceServices } from '@/services/device-services';

const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
if (typeof apiBaseUrl !== 'string' || !apiBaseUrl.startsWith('https://')) {
  throw new Error('extra.apiBaseUrl is not an https:// URL: set API_BASE_URL when building the app');
}

const services = { ...createDeviceServices(apiBaseUrl), ...createBillingServices() };
const routes = require.context('./app');

registerRootComponent(() => <AppRoot services={services} routes={routes} />);
