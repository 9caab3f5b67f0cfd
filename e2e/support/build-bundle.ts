import { chromium, type FullConfig } from "@playwright/test";

import { APP_URL } from "./environment";

/** Metro builds the bundle on the first request, which must not count against a test's timeout. */
export default async function buildBundle(config: FullConfig) {
  const browser = await chromium.launch(config.projects[0].use.launchOptions);
  const page = await browser.newPage();
  await page.goto(APP_URL, { timeout: 900_000 });
  await browser.close();
}
