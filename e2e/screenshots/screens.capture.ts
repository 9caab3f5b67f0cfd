import { expect, test, type Page } from "@playwright/test";

import { de } from "@/i18n/locales/de";
import { en } from "@/i18n/locales/en";

import { closeApp, loadApp, resetNavigation, type LoadedApp } from "./app-loader";
import { AREAS } from "./areas";
import { saveScreenshots, waitUntilStable } from "./save-screenshots";
import type { Login, ScreenEntry, ScreenState } from "./screen-entry";

function listStates({ interact, isStatic, emptyState }: ScreenEntry): ScreenState[] {
  const states: ScreenState[] = ["loaded", "narrow", "large"];
  if (emptyState) states.push("empty");
  if (!interact && !isStatic) states.push("loading", "error", "offline");
  return states;
}

function selectLogin({ login, emptyState }: ScreenEntry, state: ScreenState): Login {
  return state === "empty" && emptyState === "newUser" ? "newUser" : login;
}

async function waitUntilLoaded(page: Page, texts: typeof de) {
  await waitUntilStable(page);
  await expect(page.locator(`[aria-label="${texts.ui.loading}"]:visible`)).toHaveCount(0);
}

// Consecutive captures with the same state and login share one page load.
const CAPTURES = AREAS.flatMap((area) =>
  area.screens.flatMap((screen) =>
    listStates(screen).map((state) => ({
      name: `${area.name}/${screen.name}`,
      screen,
      state,
      login: selectLogin(screen, state),
    })),
  ),
).sort(
  (first, second) =>
    first.state.localeCompare(second.state) || first.login.localeCompare(second.login),
);

let app: LoadedApp | undefined;

for (const { name, screen, state, login } of CAPTURES) {
  test(`${name} ${screen.route} @${state}`, async ({ browser }) => {
    if (app?.login !== login || app.state !== state) {
      if (app) await closeApp(app);
      app = await loadApp(browser, login, state);
    }
    const { page, user, viewport } = app;
    const { route, url = route, interact } = screen;
    const texts = state === "narrow" ? en : de;

    await resetNavigation(page, "/unknown");
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme: "light" });
    await resetNavigation(page, typeof url === "string" ? url : await url(user!));
    if (interact) {
      await waitUntilLoaded(page, texts);
      await interact(page, texts);
    }
    await (state === "loading" ? waitUntilStable(page) : waitUntilLoaded(page, texts));

    await saveScreenshots(
      page,
      `${name}-${state}`,
      state === "narrow" || state === "large" ? ["light"] : ["light", "dark"],
    );
  });
}
