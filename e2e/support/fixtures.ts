import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";

import { API_URL, APP_URL } from "./environment";
import type { TestUser } from "./users";

/** Opens the app on a separate device, signed in as `user` unless that is `null`. */
type OpenApp = (
  user: TestUser | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

function createStorageState(testUser: TestUser | null) {
  const localStorage = [{ name: "apiUrl", value: API_URL }];
  if (testUser) {
    const { user, accessToken, refreshToken } = testUser;
    const value = JSON.stringify({ userId: user.id, accessToken, refreshToken });
    localStorage.push({ name: "credentials", value });
  }
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

export const test = base.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provideFixture(async (user, path = "/", options = {}) => {
      const context = await browser.newContext({
        storageState: createStorageState(user),
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      const devTools = await context.newCDPSession(page);
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
