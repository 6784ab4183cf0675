import { defineConfig } from '@playwright/test';

import e2eConfig from './playwright.config';

export default defineConfig({
  ...e2eConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  timeout: 180_000,
  use: { ...e2eConfig.use, deviceScaleFactor: 2, reducedMotion: 'reduce' },
});
