import { randomUUID } from "node:crypto";

import { createReport, decideReport, type ModerationAction } from "@/api/generated";

import { publishListing } from "../support/listings";
import { registerUser, signInDemoUser, type TestUser } from "../support/users";

const REASON = "Lebende Tiere dürfen nicht als normales Paket verschickt werden.";

/** Reports a new listing and decides the report. A missing party is a new account. */
export async function createDecidedReport(
  action: ModerationAction,
  { seller, reporter }: { seller?: TestUser; reporter?: TestUser },
) {
  const listing = await publishListing(seller ?? (await registerUser()), {
    title: "Königspython Pastel, Versand möglich",
  });
  const { data: report } = await createReport({
    client: (reporter ?? (await registerUser())).client,
    body: {
      clientId: randomUUID(),
      targetType: "listing",
      targetId: listing.id,
      reason: "animal_welfare",
    },
  });
  const { data: entry } = await decideReport({
    client: (await signInDemoUser("moderator")).client,
    path: { report_id: report.id },
    body: { clientId: randomUUID(), action, reason: REASON },
  });
  return { reportId: report.id, entryId: entry.id };
}
