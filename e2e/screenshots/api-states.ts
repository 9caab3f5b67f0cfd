import type { Page, Route } from "@playwright/test";

import { API_URL } from "../support/environment";

/** Each value has the maximum length that the server accepts. */
const LONGEST_TEXTS_BY_FIELD: Record<string, string> = {
  title:
    "Wunderschönes Königspython-Weibchen aus eigener Nachzucht, futterfest, mit Herkunftsnachweis und Box",
  displayName: "Reptilienzuchtgemeinschaft Oberschwaben-Allgäu GbR",
  morph:
    "Super Pastel Enchi Leopard Spotnose Yellow Belly Clown 66 % poss. het. Piebald und het. Desert Ghost",
  name: "Prinzessin Kunigunde von und zu Hohenschwangau die Dritte aus der Herbstverpaarung von Balu und Nala",
  city: "Hellschen-Heringsand-Unterschaar",
};

/** The account and the photos always load, as they come from the cache on a phone. */
function isDataUrl({ origin, pathname }: URL): boolean {
  return origin === API_URL && pathname !== "/account" && !pathname.startsWith("/media/");
}

async function rewriteResponses(
  page: Page,
  replaceField: (key: string, value: unknown) => unknown,
) {
  await page.route(`${API_URL}/**`, async (route: Route) => {
    if (route.request().resourceType() !== "xhr") return route.fallback();
    const response = await route.fetch();
    const isJson = response.headers()["content-type"] === "application/json";
    const text = await response.text();
    const body = isJson && text ? JSON.stringify(JSON.parse(text), replaceField) : undefined;
    await route.fulfill({ response, body });
  });
}

export async function stallRequests(page: Page) {
  // A request that timed out would put the app into its offline state.
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, "timeout", { set: () => {} }),
  );
  await page.route(isDataUrl, () => {});
}

export async function failRequests(page: Page) {
  await page.route(isDataUrl, (route) =>
    route.fulfill({ status: 500, json: { code: "internal_error", message: "Simulated failure" } }),
  );
}

export async function abortRequests(page: Page) {
  await page.route(isDataUrl, (route) => route.abort("internetdisconnected"));
  await page.routeWebSocket(/socket\.io/, (webSocket) => webSocket.close());
}

export async function emptyPagedResponses(page: Page) {
  await rewriteResponses(page, (key, value) => {
    if (key === "items") return [];
    return key === "nextCursor" ? null : value;
  });
}

export async function lengthenResponseTexts(page: Page) {
  await rewriteResponses(page, (key, value) =>
    typeof value === "string" ? (LONGEST_TEXTS_BY_FIELD[key] ?? value) : value,
  );
}
