import {defineConfig} from '@playwright/test';

import {LOOPBACK_HOST} from './dev/serveHttp';
import {findChromium} from './dev/stack/prerequisites';
import {STANDARD_DISPLAY} from './e2e/support/displays';

// Workers inherit the value, so that concurrent runs keep their results apart.
process.env.E2E_RUN_ID ??= String(process.pid);

const isCapturingScreenshots = Boolean(process.env.E2E_SCREENSHOTS);

export default defineConfig({
  testDir: isCapturingScreenshots ? 'e2e/scenes' : 'e2e',
  testMatch: '*.spec.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 15_000,
    viewport: STANDARD_DISPLAY.viewport,
    deviceScaleFactor: isCapturingScreenshots ? 2 : 1,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // No host other than the loopback address resolves.
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
        '--no-proxy-server',
        '--disable-gpu',
      ],
    },
  },
});
