import {
  test as base,
  expect,
  type Browser,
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

/** Opens a blank page on a separate device, signed in as `user` unless that is `null`. */
export async function openDevice(
  browser: Browser,
  user: TestUser | null,
  options: BrowserContextOptions,
) {
  const context = await browser.newContext({ storageState: createStorageState(user), ...options });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
  return page;
}

export const test = base.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provideFixture(async (user, path = "/", options = {}) => {
      const page = await openDevice(browser, user, options);
      contexts.push(page.context());
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
