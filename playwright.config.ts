import {defineConfig} from '@playwright/test';
import {APP_URL, chromiumPath} from './e2e/support/settings';

// Seeded walks are recorded in Node, which must agree with the browser on the day.
process.env.TZ = 'Asia/Seoul';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 20_000},
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: process.env.TZ,
    launchOptions: {
      executablePath: chromiumPath(),
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    {name: 'tests', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: 'screenshots.ts'},
    {name: 'bench', testDir: 'bench', testMatch: 'browser.ts'},
  ],
  webServer: {
    command: 'tsx e2e/support/serve.ts',
    url: APP_URL,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
