import { defineConfig } from "@playwright/test";
import browserTests from "../playwright.config";

export default defineConfig({
  ...browserTests,
  testDir: ".",
  testMatch: "screenshots.ts",
  projects: undefined,
  timeout: 900_000,
  use: { ...browserTests.use, deviceScaleFactor: 2 },
  webServer: [browserTests.webServer ?? []].flat().map((server) => ({ ...server, cwd: ".." })),
});
