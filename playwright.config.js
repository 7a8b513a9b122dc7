const { defineConfig } = require('@playwright/test');
const which = require('which');

const port = process.env.PREVIEW_PORT ?? 4173;
const viteOptions = '--config dev/vite.config.mjs --logLevel warn';

module.exports = defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  // The page runs in real time, so an overloaded machine can miss a short state.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testMatch: '*screenshots.js',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${port} --strictPort`,
    // React's development build reports warnings, which fail a test.
    env: { NODE_ENV: 'development' },
    url: `http://127.0.0.1:${port}`,
    timeout: 180_000,
  },
});
