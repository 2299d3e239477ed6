import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./scripts/chromium";

const PORT = Number(process.env.E2E_PORT ?? 8790);

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    // E2E_URL points the tests at an app that is already running.
    baseURL: process.env.E2E_URL ?? `http://127.0.0.1:${PORT}`,
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  webServer: process.env.E2E_URL
    ? undefined
    : {
        command: "npm start",
        env: { PORT: String(PORT), DATA_DIR: `test-results/backend` },
        port: PORT,
        timeout: 600_000,
      },
});
