import { screen } from "@testing-library/react-native";

import type { ListingStatus } from "@/api/generated";
import { apiMock } from "@/testing/api-mock";
import { createConversation } from "@/testing/factories/chat";
import {
  createListingCard,
  createListingDetail,
  createOwnerDetails,
} from "@/testing/factories/listings";
import { renderApp } from "@/testing/render-app";

const LISTING_URL = "/listings/listing-1";

test.each<[ListingStatus, string]>([
  ["sold", "Schon verkauft"],
  ["paused", "Gerade pausiert"],
])("a chat partner sees that a listing is %s", async (status, expectedTitle) => {
  const conversation = createConversation();
  conversation.listing.status = status;
  apiMock.onGet(LISTING_URL).reply(404, { code: "not_found" });
  apiMock.onGet(`${LISTING_URL}/conversation`).reply(200, { conversation });

  await renderApp(LISTING_URL);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test("similar listings exclude the open listing", async () => {
  const items = [
    createListingCard({ title: "Banana, offen" }),
    createListingCard({ id: "listing-2", title: "Banana Mojave" }),
  ];
  apiMock.onGet(LISTING_URL).reply(200, createListingDetail());
  apiMock.onGet(/^\/listings\?speciesId/).reply(200, { items, nextCursor: null });

  await renderApp(LISTING_URL);

  expect(await screen.findByText(/^Banana/)).toHaveTextContent("Banana Mojave");
});

test("the seller sees a listing's statistics", async () => {
  const listing = createListingDetail({ isOwn: true, ownerDetails: createOwnerDetails() });
  apiMock.onGet(LISTING_URL).reply(200, listing);
  apiMock.onGet(`${LISTING_URL}/statistics`).reply(200, { favoriteCount: 3, conversationCount: 1 });

  await renderApp(LISTING_URL);

  expect(await screen.findByText("1 Anfrage")).toBeOnTheScreen();
  expect(screen.getByText("3-mal favorisiert")).toBeOnTheScreen();
});
