import { randomUUID } from "node:crypto";

import {
  confirmAdult,
  createListing,
  listSpecies,
  publishListing as publishDraft,
  type CreateListingRequest,
} from "@/api/generated";

import { createUniqueName, type TestUser } from "./users";

export async function findSpecies({ client }: TestUser, scientificName: string) {
  const { data } = await listSpecies({ client, query: { query: scientificName } });
  const species = data.items.find((item) => item.scientificName === scientificName);
  if (!species) throw new Error(`No species has the scientificName ${scientificName}.`);
  return species;
}

/** Publishes a female ball python at the postcode of `user`, unless `overrides` differ. */
export async function publishListing(
  user: TestUser,
  overrides: Partial<CreateListingRequest> = {},
) {
  const { client } = user;
  const body: CreateListingRequest = {
    clientId: randomUUID(),
    kind: "animal",
    title: createUniqueName("Pastel"),
    description: "Frisst zuverlässig Frostfutter.",
    priceCents: 24_000,
    speciesId: overrides.speciesId ?? (await findSpecies(user, "Python regius")).id,
    sex: "female",
    ...overrides,
  };
  await confirmAdult({ client });
  const { data: draft } = await createListing({ client, body });
  const { data: listing } = await publishDraft({ client, path: { listing_id: draft.id } });
  return listing;
}
