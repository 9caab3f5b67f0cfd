import type { Tier } from "@/api/generated";

import type { TestUser } from "./users";

/** Buys `tier` through the dev server's fake store. `free` applies a downgrade at once. */
export async function grantTier({ client }: TestUser, tier: Tier) {
  await client.post({
    url: "/dev/subscription",
    body: { tier },
    security: [{ scheme: "bearer", type: "http" }],
  });
}
