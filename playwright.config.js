const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');
const {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  SERVER_ENVIRONMENT,
} = require('./e2e/support/environment');

function findChromium() {
  return execSync('command -v chromium || command -v chromium-browser').toString().trim();
}

const RUN_PYTHON = 'poetry -C server run';
const SHUTDOWN = { signal: 'SIGTERM', timeout: 5000 };

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'empty-database', testMatch: 'firstFair.spec.js' },
    {
      name: 'e2e',
      testMatch: '*.spec.js',
      testIgnore: 'firstFair.spec.js',
      dependencies: ['empty-database'],
    },
    { name: 'demo-data', testMatch: 'screenshots/demoData.setup.js' },
    { name: 'screenshots', testMatch: 'screenshots/*.screens.js', dependencies: ['demo-data'] },
  ],
  webServer: [
    {
      name: 'server',
      command: [
        `${RUN_PYTHON} python -m dev.prepare --reset --no-seed && npx concurrently --kill-others`,
        `"${RUN_PYTHON} uvicorn config.asgi:application --port ${API_PORT} --log-level warning"`,
        `"${RUN_PYTHON} celery --app config --quiet worker --beat --concurrency 1"`,
      ].join(' '),
      env: SERVER_ENVIRONMENT,
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: SHUTDOWN,
    },
    {
      name: 'app',
      command: `npx expo start dev --no-dev --localhost --port ${APP_PORT}`,
      env: {
        EXPO_PUBLIC_API_PORT: String(API_PORT),
        EXPO_NO_METRO_LAZY: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      url: APP_URL,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: SHUTDOWN,
    },
  ],
});
