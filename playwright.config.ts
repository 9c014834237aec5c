import { defineConfig } from '@playwright/test';

import { getChromiumPath } from './scripts/chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 4199);
const BASE_URL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'fr-FR',
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
    launchOptions: { executablePath: getChromiumPath(), args: ['--disable-quic'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'scripts/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'scripts/benchmark', workers: 1, timeout: 900_000 },
  ],
  webServer: {
    command: `serve dev/dist --listen tcp://127.0.0.1:${PORT} --no-clipboard --no-request-logging`,
    url: BASE_URL,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
