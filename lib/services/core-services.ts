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

export interface CoreServices {
  config: AppConfig;
  databases: DatabaseService;
  secrets: SecretStore;
  network: NetworkService;
  clipboard: ClipboardService;
  links: LinkService;
  locale: LocaleService;
  orientation: OrientationService;
  generateId(): string;
}
