import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as ScreenOrientation from 'expo-screen-orientation';
import * as SecureStore from 'expo-secure-store';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance } from 'react-native';

import type { CoreServices } from '@/lib/services/core-services';

import { createDatabaseService } from './database';

export function createCoreServices(apiBaseUrl: string): CoreServices {
  // The default probe asks a third party whether the internet is reachable. Sync finds that out itself.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    config: { apiBaseUrl, appVersion: Constants.expoConfig?.version ?? '' },
    databases: createDatabaseService(),
    secrets: {
      get: (key) => SecureStore.getItemAsync(key),
      set: (key, value) => SecureStore.setItemAsync(key, value),
      delete: (key) => SecureStore.deleteItemAsync(key),
    },
    network: {
      subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    clipboard: {
      getText: () => Clipboard.getStringAsync(),
      setText: async (text) => {
        await Clipboard.setStringAsync(text);
      },
    },
    links: {
      openUrl: async (url) => {
        await Linking.openURL(url);
      },
      openWebPage: async (url) => {
        await openBrowserAsync(url);
      },
      openAppSettings: () => Linking.openSettings(),
    },
    locale: {
      // British sites measure in millimetres, so `uk` is metric.
      getUnitSystem: () => (getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric'),
      getRegionCode: () => getLocales()[0].regionCode,
    },
    orientation: {
      setRotationAllowed: (isAllowed) =>
        ScreenOrientation.lockAsync(
          isAllowed
            ? ScreenOrientation.OrientationLock.DEFAULT
            : ScreenOrientation.OrientationLock.PORTRAIT_UP,
        ),
    },
    appearance: {
      setColorScheme: (preference) =>
        Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    },
    generateId: () => randomUUID(),
  };
}
