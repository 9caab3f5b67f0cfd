import { act, fireEvent, screen } from "@testing-library/react-native";

import { MarketScreen } from "@/components/market/market-screen";
import { resetMarketFilters, updateMarketFilters } from "@/state/market-filters";
import { endSession, startSession } from "@/state/session";
import { apiMock } from "@/testing/api-mock";
import { createListingCard } from "@/testing/factories/listings";
import { renderWithProviders } from "@/testing/render";

const UNFILTERED_URL = "/listings?sort=newest";

function mockFeed(url: string | RegExp, titles: string[]) {
  const items = titles.map((title) => createListingCard({ id: title, title }));
  apiMock.onGet(url).reply(200, { items, nextCursor: null });
}

beforeEach(() => {
  jest.useFakeTimers();
  resetMarketFilters();
});

test("a card is one button that names the listing's facts", async () => {
  const card = createListingCard({ isFeatured: true, isReserved: true, isSellerVerified: true });
  apiMock.onGet(UNFILTERED_URL).reply(200, { items: [card], nextCursor: null });
  renderWithProviders(<MarketScreen />);

  const name =
    "Pastel het. Clown, Königspython, Weiblich, 240 €, Bonn, 24 km, Verifiziert, Reserviert, Gesponsert";
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

test("the end of the feed loads the next page", async () => {
  apiMock.onGet(UNFILTERED_URL).reply(200, { items: [createListingCard()], nextCursor: "page-2" });
  mockFeed(/cursor=page-2/, ["Banana"]);
  renderWithProviders(<MarketScreen />);

  expect(await screen.findByText("Banana")).toBeOnTheScreen();
});

test("typing sends only the finished search text", async () => {
  mockFeed(UNFILTERED_URL, ["Pastel"]);
  mockFeed(/query=Banana/, ["Banana Pied"]);
  renderWithProviders(<MarketScreen />);

  fireEvent.changeText(screen.getByRole("searchbox"), "Ban");
  fireEvent.changeText(screen.getByRole("searchbox"), "Banana ");
  await screen.findByText("Banana Pied");

  const searchUrls = apiMock.history.get
    .map(({ url }) => url)
    .filter((url) => url?.startsWith("/listings?query="));
  expect(searchUrls).toEqual(["/listings?query=Banana&sort=newest"]);
});

test("a search shows its result count", async () => {
  updateMarketFilters({ query: "Banana" });
  mockFeed("/listings?query=Banana&sort=newest", ["Banana Pied"]);
  apiMock.onGet("/listings/count?query=Banana").reply(200, { count: 37, isCapped: false });

  renderWithProviders(<MarketScreen />);

  expect(await screen.findByText("37 Treffer")).toBeOnTheScreen();
});

test("a category chip requests all of its groups", async () => {
  mockFeed(UNFILTERED_URL, ["Pastel"]);
  mockFeed(/group=tortoise&group=turtle/, ["Nachzucht 2025"]);
  renderWithProviders(<MarketScreen />);

  fireEvent.press(screen.getByRole("button", { name: "Schildkröten" }));

  expect(await screen.findByText("Nachzucht 2025")).toBeOnTheScreen();
});

test("removing a chip keeps the other filters", async () => {
  updateMarketFilters({ sex: "female", maxPriceCents: 10_000 });
  mockFeed("/listings?maxPriceCents=10000&sort=newest", ["Pastel"]);
  renderWithProviders(<MarketScreen />);

  fireEvent.press(screen.getByRole("button", { name: "Weiblich entfernen" }));

  expect(await screen.findByText("Pastel")).toBeOnTheScreen();
});

test("an empty market offers no filter reset", async () => {
  mockFeed(UNFILTERED_URL, []);
  renderWithProviders(<MarketScreen />);

  await screen.findByText("Keine Anzeigen gefunden");

  expect(screen.queryByRole("button", { name: "Filter zurücksetzen" })).toBeNull();
});

test("a failed feed loads on retry", async () => {
  apiMock.onGet(UNFILTERED_URL).networkErrorOnce();
  mockFeed(UNFILTERED_URL, ["Pastel"]);
  renderWithProviders(<MarketScreen />);

  fireEvent.press(await screen.findByRole("button", { name: "Erneut versuchen" }));

  expect(await screen.findByText("Pastel")).toBeOnTheScreen();
});

test("signing out clears the search", async () => {
  startSession({ userId: "own-user", accessToken: "access", refreshToken: "refresh" });
  updateMarketFilters({ query: "Pastel" });
  renderWithProviders(<MarketScreen />);

  await act(async () => endSession());

  expect(screen.getByRole("searchbox")).toHaveDisplayValue("");
});
