import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { settings$ } from "@/state/settings";
import { apiMock } from "@/testing/api-mock";
import { createAccount } from "@/testing/factories/account";
import { renderApp, runAndSettle } from "@/testing/render-app";

beforeEach(() => settings$.set({ appearance: "system", language: "system" }));

test("a commercial seller cannot save without an imprint", async () => {
  await renderApp("/account/profile");

  fireEvent.press(await screen.findByRole("radio", { name: "Gewerblich" }));
  const button = await screen.findByRole("button", { name: "Speichern" });
  await runAndSettle(() => fireEvent.press(button));

  await waitFor(() =>
    expect(screen.getByLabelText("Impressum")).toHaveProp("accessibilityHint", expect.any(String)),
  );
  expect(apiMock.history.put).toEqual([]);
});

test("cancelling a pending address change shows the form again", async () => {
  apiMock.onDelete("/account/pending-email").reply(200, createAccount());
  await renderApp("/account/email", {
    account: createAccount({ pendingEmail: "neu@example.com" }),
  });

  fireEvent.press(await screen.findByRole("button", { name: "Änderung abbrechen" }));

  expect(await screen.findByLabelText("Neue E-Mail-Adresse")).toBeOnTheScreen();
});

test("the chosen language is sent to the server", async () => {
  apiMock.onPut("/account/language").reply(200, createAccount({ language: "en" }));
  await renderApp("/account/display");

  fireEvent.press(await screen.findByRole("radio", { name: "English" }));

  await waitFor(() => expect(apiMock.history.put).toMatchObject([{ data: '{"language":"en"}' }]));
});

test("the chosen appearance applies to the native views", async () => {
  const { services } = await renderApp("/account/display");

  fireEvent.press(await screen.findByRole("radio", { name: "Dunkel" }));

  expect(services.setColorScheme).toHaveBeenLastCalledWith("dark");
});

test("the imprint opens before sign-in", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderApp("/welcome", { account: null });

  fireEvent.press(await screen.findByRole("link", { name: "Impressum" }));

  expect(openUrl).toHaveBeenCalledWith("/legal/imprint");
});
