import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { MarketScreen } from "@/components/market/market-screen";
import { resetMarketFilters } from "@/state/market-filters";
import { recentSearches$ } from "@/state/recent-searches";
import { apiMock } from "@/testing/api-mock";
import { renderWithProviders } from "@/testing/render";
import { runAndSettle } from "@/testing/render-app";

const HEADING = "Zuletzt gesucht";

async function focusSearchField(queries: string[]) {
  recentSearches$.queries.set(queries);
  renderWithProviders(<MarketScreen />);
  await screen.findByText("Keine Anzeigen gefunden");
  fireEvent(screen.getByRole("searchbox"), "focus");
}

async function pressButton(name: string) {
  await runAndSettle(() => fireEvent.press(screen.getByRole("button", { name })));
}

beforeEach(() => {
  jest.useFakeTimers();
  resetMarketFilters();
  apiMock.onGet(/^\/listings\?/).reply(200, { items: [], nextCursor: null });
});

test("the feed stays visible without recent searches", async () => {
  await focusSearchField([]);

  expect(screen.getByText("Keine Anzeigen gefunden")).toBeOnTheScreen();
});

test("a recent search fills the search field", async () => {
  await focusSearchField(["Pastel"]);

  await pressButton("Pastel");

  expect(screen.getByRole("searchbox")).toHaveDisplayValue("Pastel");
});

test("typing hides the recent searches", async () => {
  await focusSearchField(["Pastel"]);

  fireEvent.changeText(screen.getByRole("searchbox"), "B");

  expect(screen.queryByText(HEADING)).toBeNull();
});

test("leaving the search field stores only the finished text", async () => {
  await focusSearchField([]);

  fireEvent.changeText(screen.getByRole("searchbox"), "Ban");
  fireEvent.changeText(screen.getByRole("searchbox"), "Banana");
  fireEvent(screen.getByRole("searchbox"), "blur");

  expect(recentSearches$.queries.peek()).toEqual(["Banana"]);
});

test("removing a recent search keeps the others", async () => {
  await focusSearchField(["Pastel", "Banana"]);

  await pressButton("Pastel entfernen");

  expect(screen.queryByText("Pastel")).toBeNull();
  expect(screen.getByText("Banana")).toBeOnTheScreen();
});

test("clearing removes all recent searches", async () => {
  await focusSearchField(["Pastel", "Banana"]);

  await pressButton("Alle löschen");

  expect(recentSearches$.queries.peek()).toEqual([]);
});

test("cancelling returns to the feed", async () => {
  await focusSearchField(["Pastel"]);

  await pressButton("Abbrechen");

  expect(screen.getByText("Keine Anzeigen gefunden")).toBeOnTheScreen();
});

test("hiding the keyboard hides the recent searches", async () => {
  await focusSearchField(["Pastel"]);

  act(() => DeviceEventEmitter.emit("keyboardDidHide", {}));

  expect(screen.queryByText(HEADING)).toBeNull();
});
