import type { CoreServices } from '@/lib/services/core-services';
import { createCoreServices } from '@/services/core-services';

/** The phone's core services, with stand-ins for the keychain, rotation, system theme and app settings. */
export function createBrowserCoreServices(apiBaseUrl: string): CoreServices {
  const services = createCoreServices(apiBaseUrl);
  return {
    ...services,
    secrets: {
      get: async (key) => localStorage.getItem(key),
      set: async (key, value) => localStorage.setItem(key, value),
      delete: async (key) => localStorage.removeItem(key),
    },
    network: {
      // NetInfo listens to `navigator.connection`, which does not report the devtools' offline switch.
      subscribe(listener) {
        const controller = new AbortController();
        window.addEventListener('online', () => listener(true), controller);
        window.addEventListener('offline', () => listener(false), controller);
        listener(navigator.onLine);
        return () => controller.abort();
      },
    },
    links: {
      ...services.links,
      openAppSettings: async () => console.info('A phone opens its Settings here.'),
    },
    locale: {
      ...services.locale,
      // A browser does not report a measurement system.
      getUnitSystem: () => (services.locale.getRegionCode() === 'US' ? 'imperial' : 'metric'),
    },
    orientation: { setRotationAllowed: async () => {} },
    appearance: {
      setColorScheme(preference) {
        document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
      },
    },
  };
}
