import { listAnimals, listListings, listOwnListings, type ListingStatus } from "@/api/generated";

import type { TestUser } from "../support/users";

/** Returns the first row of a paged response that satisfies `predicate`. */
export async function findRow<Row>(
  request: Promise<{ data?: { items: Row[] } }>,
  predicate: (row: Row) => boolean = () => true,
): Promise<Row> {
  const row = (await request).data?.items.find(predicate);
  if (!row) throw new Error(`The demo data has no row that satisfies ${predicate}.`);
  return row;
}

export async function findListingId({ client }: TestUser, title: string) {
  return (await findRow(listListings({ client, query: { query: title } }))).id;
}

export async function findOwnListingId({ client }: TestUser, status: ListingStatus) {
  return (await findRow(listOwnListings({ client, query: { status } }))).id;
}

export async function findAnimalId({ client }: TestUser, name: string) {
  return (await findRow(listAnimals({ client }), (animal) => animal.name === name)).id;
}
