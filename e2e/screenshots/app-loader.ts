import type { Browser, BrowserContextOptions, Page } from "@playwright/test";

import {
  abortRequests,
  emptyPagedResponses,
  failRequests,
  lengthenResponseTexts,
  stallRequests,
} from "./api-states";
import { batchMediaQueryListeners } from "./save-screenshots";
import type { Login, ScreenState } from "./screen-entry";
import { openDevice } from "../support/fixtures";
import { registerUser, signInDemoUser, type TestUser } from "../support/users";

const NARROW_DEVICE: BrowserContextOptions = {
  viewport: { width: 320, height: 640 },
  locale: "en-GB",
};

const LARGE_FONT_SCALE = 1.6;

export interface LoadedApp {
  login: Login;
  state: ScreenState;
  user: TestUser | null;
  page: Page;
  viewport: { width: number; height: number };
}

async function signIn(login: Login) {
  if (login === "signedOut") return null;
  return login === "newUser"
    ? registerUser({ displayName: "Mara Lindner" })
    : signInDemoUser(login);
}

export async function loadApp(
  browser: Browser,
  login: Login,
  state: ScreenState,
): Promise<LoadedApp> {
  const user = await signIn(login);
  const page = await openDevice(browser, user, state === "narrow" ? NARROW_DEVICE : {});
  await batchMediaQueryListeners(page);
  await page.addInitScript(
    (fontScale) => localStorage.setItem("fontScale", String(fontScale)),
    state === "large" ? LARGE_FONT_SCALE : 1,
  );
  if (state === "narrow") await lengthenResponseTexts(page);
  if (state === "loading") await stallRequests(page);
  if (state === "error") await failRequests(page);
  if (state === "offline") await abortRequests(page);
  if (state === "empty" && login !== "newUser") await emptyPagedResponses(page);

  await page.goto("/unknown");
  await page.getByRole("button").first().waitFor();
  return { login, state, user, page, viewport: page.viewportSize()! };
}

export async function closeApp({ page }: LoadedApp) {
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.context().close();
}

/** Replaces all screens with the one at `url`, which is much faster than loading the bundle again. */
export async function resetNavigation(page: Page, url: string) {
  await page.evaluate((nextUrl) => {
    history.replaceState(null, "", nextUrl);
    dispatchEvent(new PopStateEvent("popstate"));
  }, url);
}
