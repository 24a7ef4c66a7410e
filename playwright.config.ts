import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PREVIEW_HOST = '127.0.0.1:8181';

export default defineConfig({
  outputDir: 'output/playwright',
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 60_000 },
  fullyParallel: true,
  use: {
    baseURL: `http://${PREVIEW_HOST}`,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: '*.spec.ts', workers: 1 },
  ],
  webServer: {
    command: `npm run preview:build && serve --single --no-clipboard --listen tcp://${PREVIEW_HOST} dev/dist`,
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://${PREVIEW_HOST}`,
    reuseExistingServer: !process.env.CI,
    timeout: 1_200_000,
  },
});
