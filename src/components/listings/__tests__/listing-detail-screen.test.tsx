import { fireEvent, screen } from "@testing-library/react-native";

import type { ListingDetail } from "@/api/generated";
import { apiMock } from "@/testing/api-mock";
import { createConversation } from "@/testing/factories/chat";
import {
  createListingCard,
  createListingDetail,
  createOwnerDetails,
} from "@/testing/factories/listings";
import { createPurchase } from "@/testing/factories/ratings";
import { renderApp } from "@/testing/render-app";

const LISTING_URL = "/listings/listing-1";

async function renderListing(overrides: Partial<ListingDetail> = {}) {
  apiMock.onGet(LISTING_URL).reply(200, createListingDetail(overrides));
  const { services } = await renderApp(LISTING_URL);
  await screen.findByText("Beschreibung");
  return services;
}

async function openListingFromFeed() {
  apiMock
    .onGet("/listings?sort=newest")
    .reply(200, { items: [createListingCard()], nextCursor: null });
  await renderApp("/");
  fireEvent.press(await screen.findByRole("button", { name: /Pastel/ }));
}

test("the feed's card shows before the listing has loaded", async () => {
  apiMock.onGet(LISTING_URL).reply(() => new Promise(() => {}));

  await openListingFromFeed();

  expect(await screen.findByText("53111 Bonn · 24 km")).toBeOnTheScreen();
});

test("a listing that left the market replaces its cached card with an explanation", async () => {
  apiMock.onGet(LISTING_URL).reply(404, { code: "not_found" });

  await openListingFromFeed();

  expect(await screen.findByText("Anzeige nicht mehr verfügbar")).toBeOnTheScreen();
});

test("a birth month shows no day", async () => {
  await renderListing({ birthDate: "2026-07-01", birthDatePrecision: "month" });

  expect(screen.getByText("Juli 2026")).toBeOnTheScreen();
});

test.each([
  ["egg_laying", "Geschlüpft"],
  ["live_bearing", "Geboren"],
] as const)(
  "a birth date with reproductionMode %s is labelled %s",
  async (reproductionMode, label) => {
    await renderListing({ birthDate: "2026-07-01", birthDatePrecision: "day", reproductionMode });

    expect(screen.getByText(label)).toBeOnTheScreen();
  },
);

test("sharing sends the link to the public page", async () => {
  const { sharing } = await renderListing();

  fireEvent.press(screen.getByRole("button", { name: "Teilen" }));

  expect(sharing.shareLink).toHaveBeenCalledWith({
    url: "/share/listing/listing-1",
    title: "Pastel het. Clown",
  });
});

test("a paused listing cannot be shared", async () => {
  await renderListing({ status: "paused" });

  expect(screen.queryByRole("button", { name: "Teilen" })).toBeNull();
});

test("an existing conversation replaces the quick inquiries", async () => {
  apiMock.onGet(`${LISTING_URL}/conversation`).reply(200, { conversation: createConversation() });

  await renderListing();

  expect(await screen.findByRole("button", { name: "Zum Chat" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Noch verfügbar?" })).toBeNull();
});

test("the buyer of a sold listing can rate it", async () => {
  apiMock.onGet("/account/purchases/listing-1").reply(200, createPurchase());

  await renderListing({ status: "sold" });

  expect(await screen.findByRole("button", { name: "Kauf bewerten" })).toBeOnTheScreen();
});

test.each([
  ["paused", "resume", "Aktivieren"],
  ["draft", "publish", "Veröffentlichen"],
] as const)("the main action of a %s listing is %s", async (status, action, name) => {
  const ownerDetails = createOwnerDetails({ actions: ["edit", action] });

  await renderListing({ status, isOwn: true, ownerDetails });

  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});

test("the owner can edit", async () => {
  await renderListing({ isOwn: true, ownerDetails: createOwnerDetails() });

  expect(screen.getByRole("button", { name: "Bearbeiten" })).toBeOnTheScreen();
});

test("another user cannot edit", async () => {
  await renderListing();

  expect(screen.queryByRole("button", { name: "Bearbeiten" })).toBeNull();
});

test.each<[string, Partial<ListingDetail>, RegExp]>([
  ["reserved", { isReserved: true }, /schon jemandem zugesagt/],
  ["sold", { status: "sold" }, /nicht mehr im Markt/],
  [
    "paused",
    { status: "paused", ownerDetails: createOwnerDetails({ pauseReason: "vacation" }) },
    /Urlaubsmodus/,
  ],
])("a %s listing explains its status", async (_, overrides, message) => {
  await renderListing(overrides);

  expect(screen.getByText(message)).toBeOnTheScreen();
});
