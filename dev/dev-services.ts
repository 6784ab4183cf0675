import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '@/lib/services/services';

import { createDevBillingServices } from './fakeBilling';
import { getDevUrl } from './ports';

/* eslint-disable @typescript-eslint/no-require-imports -- Each side's modules throw when the other loads them. */

/** A phone uses its real services and a browser the stand-ins. Both use the fake store. */
export function createDevServices(): Services {
  if (Platform.OS === 'web') {
    const browser: typeof import('./browser/browser-services') = require('./browser/browser-services');
    return {
      ...browser.createBrowserServices(getDevUrl(location.origin, 'api')),
      ...createDevBillingServices(),
    };
  }
  const device: typeof import('@/services/device-services') = require('@/services/device-services');
  const apiBaseUrl = getDevUrl(`http://${Constants.expoConfig?.hostUri}`, 'api');
  return { ...device.createDeviceServices(apiBaseUrl), ...createDevBillingServices() };
}
