import { listOwnListings, listProofs, listPurchases } from "@/api/generated";

import type { TestUser } from "../../support/users";
import { findAnimalId, findRow } from "../demo-rows";
import type { ScreenArea } from "../screen-entry";

export function findProof({ client }: TestUser, { isRevoked = false } = {}) {
  return findRow(listProofs({ client }), (proof) => proof.isRevoked === isRevoked);
}

async function getHandoverUrl({ client }: TestUser) {
  const soldListings = listOwnListings({ client, query: { status: "sold" } });
  const listing = await findRow(soldListings, ({ animalId }) => animalId !== null);
  return `/listings/${listing.id}/handover`;
}

async function getTransferUrl({ client }: TestUser) {
  const purchase = await findRow(listPurchases({ client }), ({ transfer }) => transfer !== null);
  return `/transfers/${purchase.transfer?.id}`;
}

export const proofsArea: ScreenArea = {
  name: "proofs",
  screens: [
    { name: "list", route: "/proofs", login: "pro", emptyState: "newUser" },
    {
      name: "form",
      route: "/animals/[id]/proof",
      login: "pro",
      url: async (user) => `/animals/${await findAnimalId(user, "Berta")}/proof`,
    },
    {
      name: "detail",
      route: "/proofs/[id]",
      login: "pro",
      url: async (user) => `/proofs/${(await findProof(user)).id}`,
    },
    {
      name: "scan-valid",
      route: "/share/proof/[token]",
      login: "pro",
      url: async (user) => new URL((await findProof(user)).url).pathname,
    },
    {
      name: "scan-revoked",
      route: "/share/proof/[token]",
      login: "pro",
      url: async (user) => new URL((await findProof(user, { isRevoked: true })).url).pathname,
    },
    {
      name: "scan-unknown",
      route: "/share/proof/[token]",
      login: "signedOut",
      url: "/share/proof/unknown",
    },
    { name: "handover", route: "/listings/[id]/handover", login: "pro", url: getHandoverUrl },
    { name: "transfer", route: "/transfers/[id]", login: "plus", url: getTransferUrl },
  ],
};
