import type { ApiTransport } from '@/lib/api/api-client';
import type { DatabaseService } from '@/lib/database/database-service';
import type { UnitSystem } from '@/lib/units/unit-preferences';

export interface AppConfig {
  apiBaseUrl: string;
  appVersion: string;
}

/** Storage that the operating system encrypts. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface ClipboardService {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface LinkService {
  /** Opens `url` in the app that handles its scheme. Rejects if there is none. */
  openUrl(url: string): Promise<void>;
  openWebPage(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface LocaleService {
  getUnitSystem(): UnitSystem;
  /** The ISO 3166-1 alpha-2 code of the phone's region. */
  getRegionCode(): string | null;
}

export interface OrientationService {
  /** The app is in portrait unless `isAllowed`. */
  setRotationAllowed(isAllowed: boolean): Promise<void>;
}

export type ThemePreference = 'system' | 'light' | 'dark';

export interface AppearanceService {
  /** Sets the scheme of what the system draws for the app, such as pickers and the share sheet. */
  setColorScheme(preference: ThemePreference): void;
}

export interface CoreServices {
  config: AppConfig;
  /** Omitted to use the platform's HTTP and WebSocket. */
  transport?: ApiTransport;
  databases: DatabaseService;
  secrets: SecretStore;
  network: NetworkService;
  clipboard: ClipboardService;
  links: LinkService;
  locale: LocaleService;
  orientation: OrientationService;
  appearance: AppearanceService;
  generateId(): string;
}
