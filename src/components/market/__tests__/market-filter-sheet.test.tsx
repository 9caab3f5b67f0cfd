import { act, fireEvent, screen } from "@testing-library/react-native";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

import { marketFilters$ } from "@/state/market-filters";
import { apiMock } from "@/testing/api-mock";
import { pressButton } from "@/testing/press";
import { renderApp } from "@/testing/render-app";
import { DEFAULT_FILTERS } from "@/utils/listing-filters";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

async function renderSheet() {
  await renderApp("/sheets/market-filter");
  await screen.findByText("Sortierung");
}

async function enterText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

function mockLocationPermission(granted: boolean) {
  (requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  (getCurrentPositionAsync as jest.Mock).mockResolvedValue({
    coords: { latitude: 50.73743, longitude: 7.09821 },
  });
}

test.each([
  [{ count: 0, isCapped: false }, "Keine passenden Anzeigen"],
  [{ count: 1, isCapped: false }, "1 Anzeige zeigen"],
  [{ count: 37, isCapped: false }, "37 Anzeigen zeigen"],
  [{ count: 1000, isCapped: true }, "Über 1.000 Anzeigen zeigen"],
])("the button shows the live count %j as %s", async (resultCount, name) => {
  apiMock.onGet("/listings/count?maxPriceCents=40000").reply(200, resultCount);
  await renderSheet();

  await enterText("Höchstpreis", "400");

  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

test("German prices are applied as cents", async () => {
  await renderSheet();

  await enterText("Mindestpreis", "19,99");
  await enterText("Höchstpreis", "1.250");
  await pressButton("Anzeigen zeigen");

  expect(marketFilters$.peek()).toMatchObject({ minPriceCents: 1999, maxPriceCents: 125_000 });
});

test("a minimum above the maximum is refused with the reason", async () => {
  await renderSheet();

  await enterText("Mindestpreis", "400");
  await enterText("Höchstpreis", "50");
  await pressButton("Anzeigen zeigen");

  expect(screen.getByText("Der Mindestpreis liegt über dem Höchstpreis.")).toBeOnTheScreen();
  expect(marketFilters$.peek()).toEqual(DEFAULT_FILTERS);
});

test("an unknown postcode is refused with the reason", async () => {
  apiMock
    .onGet("/postcodes/00000")
    .reply(422, { code: "postcode_unknown", fields: { postcode: "postcode_unknown" } });
  await renderSheet();

  await enterText("Postleitzahl", "00000");
  await pressButton("Anzeigen zeigen");

  expect(screen.getByText("Diese Postleitzahl kennen wir nicht.")).toBeOnTheScreen();
  expect(marketFilters$.peek()).toEqual(DEFAULT_FILTERS);
});

test("closing the sheet applies nothing", async () => {
  await renderSheet();

  await enterText("Höchstpreis", "50");
  await pressButton("Schließen");

  expect(marketFilters$.peek()).toEqual(DEFAULT_FILTERS);
});

test("reset clears the inputs", async () => {
  await renderSheet();

  await enterText("Höchstpreis", "50");
  await pressButton("Zurücksetzen");

  expect(screen.getByLabelText("Höchstpreis")).toHaveDisplayValue("");
});

test("the rounded device location becomes the postcode", async () => {
  mockLocationPermission(true);
  apiMock.onGet("/postcodes/nearest?lat=50.74&lng=7.1").reply(200, { postcode: "53111" });
  await renderSheet();

  await pressButton("Meinen Standort verwenden");

  expect(screen.getByLabelText("Postleitzahl")).toHaveDisplayValue("53111");
});

test.each([
  ["a denied permission", false, /Ohne Standortfreigabe/],
  ["a location outside Germany", true, /keinen Standort in Deutschland/],
])("%s falls back to the profile postcode with a note", async (_, granted, note) => {
  mockLocationPermission(granted);
  await renderSheet();

  await enterText("Postleitzahl", "01067");
  await pressButton("Meinen Standort verwenden");

  expect(screen.getByLabelText("Postleitzahl")).toHaveDisplayValue("50667");
  expect(screen.getByText(note)).toBeOnTheScreen();
});
