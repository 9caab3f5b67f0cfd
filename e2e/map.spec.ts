import { setVacation } from "@/api/generated";

import { expect, test } from "./support/fixtures";
import { publishListing } from "./support/listings";
import { registerUser, type TestUser } from "./support/users";

// No other test and no demo listing uses this area. The two towns are about 15 km apart.
const NORTHERN_POSTCODE = "25992";
const SOUTHERN_POSTCODE = "25980";

let seller: TestUser;

test.beforeEach(async () => {
  seller = await registerUser({ postcode: NORTHERN_POSTCODE });
});

// Pausing the listings keeps the counts valid for the next run on the same server.
test.afterEach(() => setVacation({ client: seller.client, body: { enabled: true } }));

test("a buyer goes from a cluster to a pin to its listing", async ({ openApp }) => {
  await publishListing(seller);
  await publishListing(seller);
  const listing = await publishListing(seller, { postcode: SOUTHERN_POSTCODE });
  const page = await openApp(await registerUser({ postcode: SOUTHERN_POSTCODE }), "/map");

  await page.getByRole("button", { name: "3 Anzeigen", exact: true }).click();
  // The markers of the previous viewport stay until those of the new one have loaded.
  await expect(page.getByRole("button", { name: /^\d+ Anzeige/ })).toHaveCount(2);
  await page.getByRole("button", { name: "1 Anzeige", exact: true }).click();
  await expect(page.getByRole("dialog").getByText(listing.title)).toBeVisible();
  await page.getByRole("button", { name: "Anzeige ansehen" }).click();

  await expect(page).toHaveURL(`/listings/${listing.id}`);
  await expect(page.getByRole("heading", { name: listing.title })).toBeVisible();
});
