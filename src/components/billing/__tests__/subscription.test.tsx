import { act, fireEvent } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";

import { showUpgradePrompt, type TierLimit } from "@/hooks/billing/upgrade-prompt";
import { serverBilling } from "@/services/native/server-billing";
import { apiMock } from "@/testing/api-mock";
import { createAccount } from "@/testing/factories/account";
import { PLANS } from "@/testing/factories/billing";
import { renderApp } from "@/testing/render-app";
import { setWindowDimensions } from "@/testing/window";

const PATH = "/account/subscription";
const PRO_ENTITLEMENT = { tier: "pro", source: "store", validUntil: "2027-06-30" };

beforeEach(() => {
  setWindowDimensions({ fontScale: 1 });
  apiMock.onGet("/billing/plans").reply(200, PLANS);
  apiMock
    .onGet("/billing/entitlement")
    .reply(200, { tier: "free", source: null, validUntil: null });
});

describe("the subscription screen", () => {
  test("compares the server's limits", async () => {
    await renderApp(PATH);

    expect(
      await screen.findByLabelText("Anzeigen, Free: 20, Plus: 50, Pro: unbegrenzt"),
    ).toBeOnTheScreen();
  });

  test("lists the selected plan's limits as text at a large font scale", async () => {
    setWindowDimensions({ fontScale: 2 });
    await renderApp(`${PATH}?tier=pro`);

    expect(await screen.findAllByText("unbegrenzt")).toHaveLength(2);
  });

  test("names the last day of a subscription", async () => {
    apiMock.onGet("/billing/entitlement").reply(200, PRO_ENTITLEMENT);
    await renderApp(PATH);

    expect(await screen.findByText("Gültig bis 30. Juni 2027")).toBeOnTheScreen();
  });

  test("replaces the purchase button with a notice in the release", async () => {
    await renderApp(PATH, { services: { billing: serverBilling } });

    expect(await screen.findByText("Kauf noch nicht möglich")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /abonnieren/ })).toBeNull();
  });

  test("does not sell a plan below the current one", async () => {
    apiMock.onGet("/billing/entitlement").reply(200, PRO_ENTITLEMENT);
    await renderApp(PATH);

    fireEvent.press(await screen.findByRole("radio", { name: /^Plus/ }));

    expect(screen.queryByRole("button", { name: /abonnieren/ })).toBeNull();
  });

  test("reports a failed purchase", async () => {
    apiMock.onPost("/dev/subscription").networkError();
    await renderApp(PATH);

    fireEvent.press(await screen.findByRole("button", { name: /abonnieren/ }));

    expect(await screen.findByText(/^Keine Verbindung zum Server/)).toBeOnTheScreen();
  });

  test("says when there is nothing to restore", async () => {
    await renderApp(PATH);

    fireEvent.press(await screen.findByRole("button", { name: "Käufe wiederherstellen" }));

    expect(await screen.findByText("Für dein Konto gibt es kein laufendes Abo.")).toBeOnTheScreen();
  });
});

describe("the upgrade sheet", () => {
  async function openSheet(limit: TierLimit, account = createAccount()) {
    await renderApp("/expos", { account });
    await act(async () => showUpgradePrompt(limit));
    await act(() => jest.advanceTimersByTimeAsync(10));
  }

  test("names the limits of the higher tiers", async () => {
    await openSheet("listings");

    expect(screen.getByText("50 Anzeigen")).toBeOnTheScreen();
    expect(screen.getByText("Unbegrenzt viele Anzeigen")).toBeOnTheScreen();
  });

  test("offers no tier that leaves the limit unchanged", async () => {
    await openSheet("photos", createAccount({ tier: "plus", limits: PLANS[1]?.limits }));

    expect(screen.getByRole("button", { name: "Verstanden" })).toBeOnTheScreen();
  });

  test("opens the comparison with the lowest sufficient tier selected", async () => {
    await openSheet("breeding");

    fireEvent.press(screen.getByRole("button", { name: "Tarife vergleichen" }));

    expect(await screen.findByRole("radio", { name: /^Pro/ })).toBeChecked();
  });
});
