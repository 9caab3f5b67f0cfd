import path from "node:path";

import type { Page } from "@playwright/test";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const STABLE_DURATION_MS = 400;
const STABLE_TIMEOUT_MS = 10_000;
/** Ends the pictures of endless lists. */
const MAX_HEIGHT = 2400;

type ColorScheme = "light" | "dark";

/** Resolves once the DOM stops changing and its images are loaded, or after the timeout. */
export async function waitUntilStable(page: Page) {
  const deadline = Date.now() + STABLE_TIMEOUT_MS;
  let previousHtml = "";
  while (Date.now() < deadline) {
    const { html, isLoaded } = await page.evaluate(() => ({
      html: document.body.innerHTML,
      isLoaded: [...document.images].every((image) => image.complete || image.loading === "lazy"),
    }));
    if (isLoaded && html === previousHtml) return;
    previousHtml = html;
    await page.waitForTimeout(STABLE_DURATION_MS);
  }
}

/** The app scrolls in nested views, which Playwright's `fullPage` option does not unroll. */
async function growViewportToContent(page: Page) {
  const hiddenHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll("div")].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        /auto|scroll/.test(getComputedStyle(element).overflowY),
    );
    const sheet = [...document.querySelectorAll("[role=dialog]")].at(-1);
    const elements = [document.documentElement, ...scrollViews].filter(
      (element) => !sheet || sheet.contains(element),
    );
    return Math.max(0, ...elements.map((element) => element.scrollHeight - element.clientHeight));
  });
  if (hiddenHeight === 0) return;
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_HEIGHT) });
}

/** Writes `screenshots/<fileName>-<colorScheme>.png` for each of `colorSchemes`. */
export async function saveScreenshots(page: Page, fileName: string, colorSchemes: ColorScheme[]) {
  await growViewportToContent(page);
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await waitUntilStable(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}-${colorScheme}.png`) });
  }
}

/**
 * react-native-web's `useColorScheme` resubscribes on every render, and React renders between the
 * listeners of one media query event, so the components that render first unsubscribe the others.
 * Calling all listeners from one native listener lets each of them see the change.
 */
export async function batchMediaQueryListeners(page: Page) {
  await page.addInitScript(() => {
    const matchMedia = window.matchMedia.bind(window);
    window.matchMedia = (query) => {
      const mediaQuery = matchMedia(query);
      const listeners = new Set<(event: MediaQueryListEvent) => void>();
      mediaQuery.onchange = (event) => [...listeners].forEach((listener) => listener(event));
      mediaQuery.addListener = (listener) => listeners.add(listener!);
      mediaQuery.removeListener = (listener) => listeners.delete(listener!);
      return mediaQuery;
    };
  });
}
