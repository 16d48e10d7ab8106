const { availableParallelism } = require('node:os');
const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./scripts/chromium');
const { PHONE } = require('./e2e/support/phone');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serve-dist.js',
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, baseURL: process.env.APP_URL, launchOptions: launchOptions() },
});
