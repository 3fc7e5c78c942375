import {defineConfig} from '@playwright/test';
import {buildHttpUrl, LOOPBACK_HOST} from './dev/tooling/addresses';
import {getChromiumLaunchOptions} from './dev/tooling/chromium';

// A run uses this port and the next two.
const basePort = Number(process.env.E2E_BASE_PORT || 5273);
const previewUrl = buildHttpUrl(`${LOOPBACK_HOST}:${basePort}`);
const env = {
  PREVIEW_PORT: String(basePort),
  HTTP_ADDRESS: `${LOOPBACK_HOST}:${basePort + 1}`,
  DEV_MAILBOX_ADDRESS: `${LOOPBACK_HOST}:${basePort + 2}`,
  // Every test signs in from the same IP address.
  LOGIN_REQUEST_LIMIT_PER_IP: '10000',
};

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: previewUrl,
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    viewport: {width: 390, height: 844},
    screenshot: 'only-on-failure',
  },
  // One build takes less CPU time than serving each module to each test.
  webServer: {
    command:
      'npx vite build dev --logLevel error && npx vite preview dev --logLevel error',
    url: previewUrl,
    env,
    timeout: 180_000,
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: '**/e2e/{benchmarks,screenshots}/**',
      webServer: {
        command: 'go -C server run ./dev -ephemeral',
        url: `${buildHttpUrl(env.HTTP_ADDRESS)}/healthz`,
        env,
        // The first run compiles the server.
        timeout: 600_000,
        // The server removes its data on SIGTERM.
        gracefulShutdown: {signal: 'SIGTERM', timeout: 30_000},
      },
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: {deviceScaleFactor: 2},
    },
    {name: 'benchmarks', testDir: 'e2e/benchmarks'},
  ],
});
