import { listPurchases } from "@/api/generated";

import { PHOTO_PATH } from "../../support/photos";
import { findOwnListingId, findRow } from "../demo-rows";
import type { ScreenArea } from "../screen-entry";

export const sellingArea: ScreenArea = {
  name: "selling",
  screens: [
    { name: "new-listing", route: "/listings/new", login: "free", isStatic: true },
    {
      name: "edit-listing",
      route: "/listings/[id]/edit",
      login: "pro",
      url: async (user) => `/listings/${await findOwnListingId(user, "active")}/edit`,
    },
    {
      name: "species-picker",
      route: "/sheets/species-picker",
      login: "free",
      url: "/listings/new",
      interact: (page, texts) => page.getByRole("button", { name: texts.species.select }).click(),
    },
    {
      name: "crop-photo",
      route: "/crop-photo",
      login: "free",
      url: "/listings/new",
      interact: async (page, texts) => {
        await page.getByRole("button", { name: /Fotos hinzufügen|Add photos/ }).click();
        const fileChooser = page.waitForEvent("filechooser");
        await page.getByRole("button", { name: texts.media.picker.gallery }).click();
        await (await fileChooser).setFiles(PHOTO_PATH);
        await page.waitForURL("/crop-photo");
      },
    },
    {
      name: "published",
      route: "/listings/[id]/published",
      login: "pro",
      url: async (user) => `/listings/${await findOwnListingId(user, "active")}/published`,
    },
    {
      name: "own-listing",
      route: "/listings/[id]",
      login: "pro",
      url: async (user) => `/listings/${await findOwnListingId(user, "active")}`,
    },
    { name: "my-listings", route: "/account/listings", login: "plus", emptyState: "newUser" },
    {
      name: "upgrade",
      route: "/half-sheets/upgrade",
      login: "free",
      url: "/account/listings",
      interact: (page) =>
        page
          .getByRole("button", { name: /^Boost(en)?\b/ })
          .first()
          .click(),
    },
    {
      name: "sell",
      route: "/sheets/sell-listing",
      login: "pro",
      emptyState: "emptyPages",
      url: async (user) =>
        `/sheets/sell-listing?listingId=${await findOwnListingId(user, "active")}`,
    },
    { name: "purchases", route: "/account/purchases", login: "free", emptyState: "newUser" },
    {
      name: "rate",
      route: "/sheets/rate-purchase",
      login: "free",
      url: async ({ client }) => {
        const { listing } = await findRow(listPurchases({ client }), ({ canRate }) => canRate);
        return `/sheets/rate-purchase?listingId=${listing.id}`;
      },
    },
  ],
};
