import { randomUUID } from "node:crypto";

import { createAnimal as postAnimal, type CreateAnimalRequest } from "@/api/generated";

import { findSpecies } from "./listings";
import type { TestUser } from "./users";

/** Creates a ball python named Nala, unless `overrides` differ. */
export async function createAnimal(user: TestUser, overrides: Partial<CreateAnimalRequest> = {}) {
  const body: CreateAnimalRequest = {
    clientId: randomUUID(),
    name: "Nala",
    speciesId: overrides.speciesId ?? (await findSpecies(user, "Python regius")).id,
    ...overrides,
  };
  const { data } = await postAnimal({ client: user.client, body });
  return data;
}
