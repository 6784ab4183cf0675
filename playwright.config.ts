import { defineConfig } from '@playwright/test';

import { APP_URL, E2E_PORTS, findChromium, IS_APP_EXTERNAL } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-AU',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
  webServer: IS_APP_EXTERNAL
    ? undefined
    : {
        command: 'node --import tsx dev/scripts/start-e2e.ts',
        env: { PORT: String(E2E_PORTS.api) },
        url: APP_URL,
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
      },
});
