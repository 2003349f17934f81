import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './scripts/findChromium.mts';

const PORT = 5199;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 120000,
  expect: { timeout: 30000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'journeys', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: {
    command: `vite build --config dev/vite.config.mts && vite preview --config dev/vite.config.mts --host 127.0.0.1 --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 300000,
  },
});
