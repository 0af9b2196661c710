import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.HORTELO_TEST_PORT ?? 4173);

/** An export of the dev entry, for the few tests that need its switches. */
export const DEV_URL = `http://127.0.0.1:${port + 1}`;

const serve = (folder, at) => ({
  command: `npx sirv ${folder} --single --quiet --host 127.0.0.1 --port ${at}`,
  port: at,
  cwd: __dirname,
});

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        ['chromium', 'chromium-browser', 'google-chrome']
          .map((name) => which.sync(name, { nothrow: true }))
          .find(Boolean),
    },
  },
  webServer: [serve('dist/web', port), serve('dev/dist', port + 1)],
});
