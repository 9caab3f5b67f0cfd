import account from "./account.json";
import animals from "./animals.json";
import auth from "./auth.json";
import billing from "./billing.json";
import blocks from "./blocks.json";
import breeding from "./breeding.json";
import chat from "./chat.json";
import common from "./common.json";
import communityModeration from "./community-moderation.json";
import community from "./community.json";
import expos from "./expos.json";
import favorites from "./favorites.json";
import form from "./form.json";
import legal from "./legal.json";
import listingEditor from "./listing-editor.json";
import listings from "./listings.json";
import map from "./map.json";
import market from "./market.json";
import media from "./media.json";
import moderation from "./moderation.json";
import myListings from "./my-listings.json";
import notifications from "./notifications.json";
import pedigree from "./pedigree.json";
import photoEvents from "./photo-events.json";
import privacy from "./privacy.json";
import proofs from "./proofs.json";
import ratings from "./ratings.json";
import records from "./records.json";
import reports from "./reports.json";
import sales from "./sales.json";
import savedSearches from "./saved-searches.json";
import scanner from "./scanner.json";
import sellers from "./sellers.json";
import speciesModeration from "./species-moderation.json";
import species from "./species.json";
import transfers from "./transfers.json";
import ui from "./ui.json";
import verification from "./verification.json";

export const en = {
  account,
  animals,
  auth,
  billing,
  blocks,
  breeding,
  chat,
  common,
  communityModeration,
  community,
  expos,
  favorites,
  form,
  legal,
  listingEditor,
  listings,
  map,
  market,
  media,
  moderation,
  myListings,
  notifications,
  pedigree,
  photoEvents,
  privacy,
  proofs,
  ratings,
  records,
  reports,
  sales,
  savedSearches,
  scanner,
  sellers,
  speciesModeration,
  species,
  transfers,
  ui,
  verification,
  errors: {
    ...account.errors,
    ...animals.errors,
    ...auth.errors,
    ...billing.errors,
    ...blocks.errors,
    ...breeding.errors,
    ...chat.errors,
    ...common.errors,
    ...communityModeration.errors,
    ...community.errors,
    ...expos.errors,
    ...favorites.errors,
    ...legal.errors,
    ...listingEditor.errors,
    ...listings.errors,
    ...map.errors,
    ...market.errors,
    ...media.errors,
    ...moderation.errors,
    ...myListings.errors,
    ...pedigree.errors,
    ...photoEvents.errors,
    ...privacy.errors,
    ...proofs.errors,
    ...ratings.errors,
    ...records.errors,
    ...reports.errors,
    ...sales.errors,
    ...savedSearches.errors,
    ...scanner.errors,
    ...sellers.errors,
    ...speciesModeration.errors,
    ...species.errors,
    ...transfers.errors,
    ...verification.errors,
  },
};
