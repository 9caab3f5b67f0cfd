import { execFileSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import { API_URL, APP_PORT, APP_URL, SERVER_ENVIRONMENT } from "./e2e/support/environment";

const SERVER_START_TIMEOUT_MS = 600_000;

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"]).toString().trim();
}

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/build-bundle.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "de-DE",
    timezoneId: "Europe/Berlin",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: "npm run e2e:server",
      url: `${API_URL}/health`,
      env: SERVER_ENVIRONMENT,
      timeout: SERVER_START_TIMEOUT_MS,
      gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `expo start --no-dev --offline --port ${APP_PORT} dev`,
      port: APP_PORT,
      env: { EXPO_NO_METRO_LAZY: "1" },
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
