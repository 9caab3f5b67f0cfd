import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { apiMock } from "@/testing/api-mock";
import { createAccount } from "@/testing/factories/account";
import { createExpoDetail } from "@/testing/factories/map";
import { renderApp } from "@/testing/render-app";

const MANAGED_PATH = "/moderation/expos/expo-1";

async function renderEditor() {
  apiMock.onAny(MANAGED_PATH).reply(200, createExpoDetail());
  await renderApp(MANAGED_PATH, { account: createAccount({ role: "moderator" }) });
  await screen.findByLabelText("Name der Börse");
}

test("directions open the expo's address in the platform's maps app", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  apiMock.onGet("/expos/expo-1").reply(200, createExpoDetail());
  await renderApp("/expos/expo-1");

  fireEvent.press(await screen.findByRole("button", { name: "Route planen" }));

  const prefix = Platform.OS === "ios" ? "https://maps.apple.com/?daddr=" : "geo:0,0?q=";
  expect(openUrl).toHaveBeenCalledWith(`${prefix}Musterweg%201%2C%2059065%20Hamm`);
});

test("an expo that is over shows as not found", async () => {
  await renderApp("/expos/expo-1");

  expect(await screen.findByText("Börse nicht gefunden")).toBeOnTheScreen();
});

test("the editor saves a typed time in the API's format", async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText("Geöffnet bis"), "17 Uhr");
  fireEvent.press(screen.getByRole("button", { name: "Speichern" }));

  await screen.findByText("Börse gespeichert");
  expect(JSON.parse(apiMock.history.put[0]?.data)).toMatchObject({
    opensAt: "09:30",
    closesAt: "17:00",
  });
});

test("the editor deletes an expo after confirmation", async () => {
  await renderEditor();

  fireEvent.press(screen.getByRole("button", { name: "Börse löschen" }));

  await waitFor(() => expect(apiMock.history.delete).toHaveLength(1));
});

test("a website with an umlaut shows no Punycode", async () => {
  const websiteUrl = "https://xn--brse-5qa.example.com/";
  apiMock.onGet("/expos/expo-1").reply(200, createExpoDetail({ websiteUrl }));

  await renderApp("/expos/expo-1");

  expect(await screen.findByRole("link")).not.toHaveTextContent(/xn--/);
});
