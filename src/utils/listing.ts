import type { AccessoryCategory, ListingCard, ListingDetail, OwnListing } from "@/api/generated";
import type { IllustrationName } from "@/components/illustrations/illustration";
import { i18n } from "@/i18n";
import { formatDistance, formatPrice } from "@/utils/format-number";
import { getSpeciesIllustration, getSpeciesName } from "@/utils/species";

/** The fields that every listing response has. */
export type ListingSummary = Pick<OwnListing, keyof OwnListing & keyof ListingCard>;

const ACCESSORY_ILLUSTRATIONS: Record<AccessoryCategory, IllustrationName> = {
  terrarium: "terrarium",
  lighting_heating: "lamp",
  food: "feeder-insect",
  decoration: "terrarium",
  other: "sun",
};

export function getListingIllustration({
  species,
  accessoryCategory,
}: ListingSummary): IllustrationName {
  return species
    ? getSpeciesIllustration(species)
    : ACCESSORY_ILLUSTRATIONS[accessoryCategory ?? "other"];
}

export function getListingTitle({ title }: Pick<ListingSummary, "title">): string {
  return title || i18n.t("listings.untitled");
}

/** Returns the species name or the accessory category. A draft can lack both. */
export function getListingSubtitle({ species, accessoryCategory }: ListingSummary): string | null {
  if (species) return getSpeciesName(species);
  return accessoryCategory && i18n.t(`listings.accessoryCategories.${accessoryCategory}`);
}

/** "240 €", "240 € VB" or "Kostenlos". A negotiable price of zero is just "VB". */
export function formatListingPrice({
  priceCents,
  isNegotiable,
}: Pick<ListingSummary, "priceCents" | "isNegotiable">): string {
  if (priceCents === null) return i18n.t("listings.price.missing");
  const negotiableLabel = i18n.t("listings.price.negotiable");
  if (priceCents === 0) return isNegotiable ? negotiableLabel : i18n.t("listings.price.free");
  return isNegotiable ? `${formatPrice(priceCents)} ${negotiableLabel}` : formatPrice(priceCents);
}

/** "24 km". Null below 1 km, because distances are measured between postcode centres. */
export function formatListingDistance({
  distanceKm,
}: Pick<ListingDetail, "distanceKm">): string | null {
  return distanceKm < 1 ? null : formatDistance(distanceKm);
}
