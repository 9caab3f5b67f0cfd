import { signInDemoUser, type TestUser } from "../../support/users";
import { findListingId } from "../demo-rows";
import type { ScreenArea } from "../screen-entry";

const LISTING_TITLE = "Pastel het. Clown";

async function getListingUrl(user: TestUser, title = LISTING_TITLE) {
  return `/listings/${await findListingId(user, title)}`;
}

async function getSellerUrl() {
  return `/users/${(await signInDemoUser("pro")).user.id}`;
}

export const marketArea: ScreenArea = {
  name: "market",
  skipReasonsByRoute: {
    "/share/listing/[id]": "Redirects to /listings/[id].",
    "/share/notification": "Redirects to the screen of a notification.",
  },
  screens: [
    { name: "feed", route: "/", login: "free", emptyState: "emptyPages" },
    {
      name: "recent-searches",
      route: "/",
      login: "free",
      interact: async (page) => {
        const searchField = page.getByRole("searchbox");
        for (const query of ["Griechische Landschildkröte Weibchen", "Terrarium 120", "Banana"]) {
          await searchField.fill(query);
          await searchField.blur();
        }
        await searchField.clear();
      },
    },
    { name: "filter", route: "/sheets/market-filter", login: "free" },
    { name: "listing", route: "/listings/[id]", login: "free", url: getListingUrl },
    {
      name: "accessory",
      route: "/listings/[id]",
      login: "free",
      url: (user) => getListingUrl(user, "UV-Set"),
    },
    {
      name: "sold-listing",
      route: "/listings/[id]",
      login: "free",
      url: "/account/favorites",
      interact: (page) => page.getByText(/^(Verkauft|Sold)$/).click(),
    },
    {
      name: "photo-viewer",
      route: "/photo-viewer",
      login: "free",
      url: getListingUrl,
      interact: (page) => page.getByRole("button", { name: /^(Foto|Photo) 1/ }).click(),
    },
    {
      name: "seller",
      route: "/users/[id]",
      login: "free",
      url: getSellerUrl,
      emptyState: "emptyPages",
    },
    {
      name: "seller-ratings",
      route: "/users/[id]",
      login: "free",
      url: async () => `${await getSellerUrl()}?tab=ratings`,
    },
    { name: "favorites", route: "/account/favorites", login: "free", emptyState: "newUser" },
    {
      name: "saved-searches",
      route: "/account/saved-searches",
      login: "free",
      emptyState: "newUser",
    },
    {
      name: "report",
      route: "/sheets/report",
      login: "free",
      isStatic: true,
      url: async (user) =>
        `/sheets/report?targetType=listing&targetId=${await findListingId(user, LISTING_TITLE)}`,
    },
  ],
};
