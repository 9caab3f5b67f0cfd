import { router } from "expo-router";
import { screen } from "expo-router/testing-library";

import { renderApp, runAndSettle } from "@/testing/render-app";
import { startTestSession } from "@/testing/session";

import { redirectSystemPath } from "../incoming-links";
import { endSession } from "../session";

const PROOF_URL = "https://sonnenplatz.example/share/proof/abc-123";

async function openLinkOverSheet() {
  await renderApp("/");
  await screen.findByRole("heading", { name: "Markt" });
  await runAndSettle(() => router.navigate("/sheets/market-filter"));
  await runAndSettle(() => redirectSystemPath({ path: PROOF_URL, initial: false }));
}

test("a link opens its proof while a sheet is open", async () => {
  await openLinkOverSheet();

  expect(screen).toHavePathname("/share/proof/abc-123");
});

test("a link closes the open sheet first", async () => {
  await openLinkOverSheet();

  await runAndSettle(router.back);

  expect(screen).toHavePathname("/animals");
});

test("the router opens the link that starts the app", () => {
  startTestSession();

  expect(redirectSystemPath({ path: PROOF_URL, initial: true })).toBe(PROOF_URL);
});

test("the router opens a link without a sign-in", () => {
  endSession();

  expect(redirectSystemPath({ path: PROOF_URL, initial: false })).toBe(PROOF_URL);
});
