import { fireEvent, screen } from "@testing-library/react-native";

import { apiMock } from "@/testing/api-mock";
import { createUserSummary } from "@/testing/factories/account";
import { createListingDetail, createOwnerDetails } from "@/testing/factories/listings";
import { renderApp } from "@/testing/render-app";

const SHEET_URL = "/sheets/sell-listing?listingId=listing-1";
const listing = createListingDetail({
  isOwn: true,
  ownerDetails: createOwnerDetails({ actions: ["sell"] }),
});

beforeEach(() => {
  const buyer = createUserSummary({ id: "buyer-1", displayName: "Mara" });
  apiMock.onGet("/listings/listing-1").reply(200, listing);
  apiMock
    .onGet("/listings/listing-1/buyer-candidates")
    .reply(200, { items: [{ buyer, lastMessageAt: "2027-01-05T10:00:00Z" }], nextCursor: null });
});

test("a sale cannot be confirmed before a buyer is chosen", async () => {
  await renderApp(SHEET_URL);

  expect(await screen.findByRole("button", { name: "Verkauf bestätigen" })).toBeDisabled();
});

test("the buyerId parameter preselects that chat partner", async () => {
  await renderApp(`${SHEET_URL}&buyerId=buyer-1`);

  expect(await screen.findByRole("radio", { name: /Mara/ })).toBeChecked();
});

test("a listing without chats preselects the sale elsewhere", async () => {
  apiMock.onGet("/listings/listing-1/buyer-candidates").reply(200, { items: [], nextCursor: null });

  await renderApp(SHEET_URL);

  expect(
    await screen.findByRole("radio", { name: /Anderweitig/, checked: true }),
  ).toBeOnTheScreen();
});

test("a sale elsewhere sends no buyer", async () => {
  const soldListing = { ...listing, status: "sold" };
  await renderApp(SHEET_URL);
  fireEvent.press(await screen.findByRole("radio", { name: /Anderweitig verkauft/ }));
  apiMock.onPost("/listings/listing-1/sell", { buyerId: null }).reply(200, soldListing);
  apiMock.onGet("/listings/listing-1").reply(200, soldListing);

  fireEvent.press(screen.getByRole("button", { name: "Verkauf bestätigen" }));

  expect(await screen.findByText("Glückwunsch zum Verkauf!")).toBeOnTheScreen();
  expect(apiMock.history.post[0]?.data).toBe('{"buyerId":null}');
});
