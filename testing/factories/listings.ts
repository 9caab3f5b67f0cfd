import type { ListingCard, ListingDetail, ListingOwnerDetails, Protection } from "@/api/generated";

import { createUserSummary } from "./account";

const LISTING_SUMMARY = {
  id: "listing-1",
  kind: "animal",
  title: "Pastel het. Clown",
  species: {
    id: "python-regius",
    germanName: "Königspython",
    englishName: "Ball python",
    scientificName: "Python regius",
    group: "snake",
  },
  sex: "female",
  accessoryCategory: null,
  priceCents: 24_000,
  isNegotiable: false,
  isReserved: false,
  isFeatured: false,
  postcode: "53111",
  city: "Bonn",
  distanceKm: 24,
  isOwn: false,
  publishedAt: "2027-01-05T10:00:00Z",
} as const;

export function createListingCard(overrides: Partial<ListingCard> = {}): ListingCard {
  return { ...LISTING_SUMMARY, coverPhotoId: null, isSellerVerified: false, ...overrides };
}

export function createProtection(overrides: Partial<Protection> = {}): Protection {
  return {
    level: "unprotected",
    euAnnex: null,
    isNationallyProtected: false,
    isCertificateRequired: false,
    isProofRequired: false,
    isRegistrationRequired: false,
    isTradeProhibited: false,
    tradeProhibitionBasis: null,
    isDangerous: false,
    isChecked: true,
    legalStatusCheckedOn: "2027-01-01",
    ...overrides,
  };
}

export function createOwnerDetails(
  overrides: Partial<ListingOwnerDetails> = {},
): ListingOwnerDetails {
  return {
    actions: ["edit"],
    certificateNumber: null,
    pauseReason: null,
    buyerId: null,
    sourceAnimalId: null,
    ...overrides,
  };
}

export function createListingDetail(overrides: Partial<ListingDetail> = {}): ListingDetail {
  const seller = overrides.seller ?? createUserSummary();
  return {
    ...LISTING_SUMMARY,
    seller,
    sellerId: seller.id,
    status: "active",
    description: "Frisst zuverlässig Frostfutter.",
    photoIds: [],
    speciesId: LISTING_SUMMARY.species.id,
    subspecies: null,
    morph: null,
    birthDate: null,
    birthDatePrecision: null,
    animalId: null,
    lat: 50.74,
    lng: 7.1,
    featuredUntil: null,
    soldAt: null,
    createdAt: LISTING_SUMMARY.publishedAt,
    protection: createProtection(),
    reproductionMode: null,
    pedigree: null,
    ownerDetails: null,
    ...overrides,
  };
}
