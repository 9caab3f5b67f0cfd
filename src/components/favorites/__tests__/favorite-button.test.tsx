import { fireEvent, screen } from "@testing-library/react-native";

import { apiMock } from "@/testing/api-mock";
import { createListingCard } from "@/testing/factories/listings";
import { renderApp } from "@/testing/render-app";

const ADD_BUTTON = { name: "Zu Favoriten hinzufügen" };
const REMOVE_BUTTON = { name: "Aus Favoriten entfernen" };

async function renderFeed(favoriteIds: string[] = [], card = createListingCard()) {
  apiMock.onGet("/favorites/listing-ids").replyOnce(200, favoriteIds);
  apiMock.onGet("/listings?sort=newest").reply(200, { items: [card], nextCursor: null });
  await renderApp("/");
}

test("a favorite's card offers its removal", async () => {
  await renderFeed(["listing-1"]);

  expect(await screen.findByRole("button", REMOVE_BUTTON)).toBeOnTheScreen();
});

test("the card of an own listing has no favorite button", async () => {
  await renderFeed([], createListingCard({ isOwn: true }));

  await screen.findByRole("button", { name: /Deine Anzeige$/ });

  expect(screen.queryByRole("button", ADD_BUTTON)).toBeNull();
});

test("the button changes before the server responds", async () => {
  apiMock.onPut("/favorites/listing-1").reply(() => new Promise(() => {}));
  await renderFeed();

  fireEvent.press(await screen.findByRole("button", ADD_BUTTON));

  expect(await screen.findByRole("button", REMOVE_BUTTON)).toBeOnTheScreen();
});

test("a refused favorite is reverted with the reason", async () => {
  apiMock.onPut("/favorites/listing-1").reply(409, { code: "favorite_limit_reached" });
  await renderFeed();

  fireEvent.press(await screen.findByRole("button", ADD_BUTTON));

  expect(await screen.findByText(/Favoritenliste ist voll/)).toBeOnTheScreen();
  expect(await screen.findByRole("button", ADD_BUTTON)).toBeOnTheScreen();
});
