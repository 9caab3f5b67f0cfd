import type { Account, UserSummary } from "@/api/generated";

export function createUserSummary(overrides: Partial<UserSummary> = {}): UserSummary {
  return {
    id: "other-user",
    displayName: "Rheinland Regius",
    avatarId: null,
    tier: "free",
    verified: false,
    ratingAvg: null,
    ratingCount: 0,
    createdAt: "2024-03-01T10:00:00Z",
    isDeleted: false,
    ...overrides,
  };
}

export function createAccount(overrides: Partial<Account> = {}): Account {
  return {
    ...createUserSummary({ id: "own-user", displayName: "Lena" }),
    email: "lena@example.com",
    pendingEmail: null,
    postcode: "50667",
    language: "de",
    role: "user",
    vacation: false,
    bio: "",
    sellerType: "private",
    imprint: "",
    isShownOnMap: false,
    isEmailConfirmed: true,
    isAdultConfirmed: true,
    limits: {
      listings: 20,
      animals: 20,
      photosPerListing: 5,
      boostsPerMonth: 0,
      hasBreeding: false,
    },
    ...overrides,
  };
}
