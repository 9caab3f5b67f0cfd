import { randomUUID } from "node:crypto";

import {
  deleteAccount,
  getPedigreeShare,
  requestAccountExport,
  requestPasswordReset,
} from "@/api/generated";

import { findProof } from "./areas/proofs";
import { findAnimalId, findListingId } from "./demo-rows";
import { createDecidedReport } from "./report-decisions";
import { saveScreenshots } from "./save-screenshots";
import { API_URL } from "../support/environment";
import { test } from "../support/fixtures";
import { waitForMail } from "../support/mails";
import { registerUser, signInDemoUser, type TestUser } from "../support/users";

async function receiveConfirmationMail() {
  const { user } = await registerUser({ displayName: "Mara Lindner" });
  return waitForMail(user.email, /./);
}

async function receivePasswordResetMail() {
  const { user, client } = await registerUser({ displayName: "Mara Lindner" });
  await requestPasswordReset({ client, body: { email: user.email } });
  return waitForMail(user.email, /Passwort/);
}

/** Returns the URL of the mail that `triggerMail` causes for a user with a confirmed address. */
async function getMailUrl(
  subjectPattern: RegExp,
  triggerMail: (user: TestUser) => Promise<unknown>,
) {
  const recipient = await registerUser({ displayName: "Mara Lindner" });
  const { email } = recipient.user;
  await fetch((await waitForMail(email, /./)).links[0], { method: "POST" });
  await triggerMail(recipient);
  return `/dev/mails/${(await waitForMail(email, subjectPattern)).id}`;
}

/** A relative URL starts at the API's address. */
const URLS_BY_PAGE_NAME: Record<string, string | (() => Promise<string>)> = {
  listing: async () =>
    `/share/listing/${await findListingId(await signInDemoUser("free"), "Pastel het. Clown")}`,
  "listing-not-found": "/share/listing/00000000-0000-4000-8000-000000000000",
  pedigree: async () => {
    const user = await signInDemoUser("pro");
    const path = { animal_id: await findAnimalId(user, "KP-26-03") };
    return (await getPedigreeShare({ client: user.client, path })).data.url;
  },
  "pedigree-not-found": "/share/pedigree/unknown",
  "proof-valid": async () => (await findProof(await signInDemoUser("pro"))).url,
  "proof-revoked": async () =>
    (await findProof(await signInDemoUser("pro"), { isRevoked: true })).url,
  "proof-unknown": "/share/proof/unknown",
  notification: "/share/notification?type=subscription_ended",
  home: "/",
  "not-found": "/unknown",
  report: "/report",
  "measure-mail": () =>
    getMailUrl(/entfernt/, (seller) => createDecidedReport("remove_listing", { seller })),
  "suspension-mail": () =>
    getMailUrl(/gesperrt/, (seller) => createDecidedReport("suspend_user", { seller })),
  "report-outcome-mail": () =>
    getMailUrl(/geprüft/, (reporter) => createDecidedReport("remove_listing", { reporter })),
  "export-mail": () =>
    getMailUrl(/Archiv|export/, ({ client }) =>
      requestAccountExport({ client, body: { clientId: randomUUID() } }),
    ),
  "delete-account": "/delete-account",
  "delete-account-mail": () =>
    getMailUrl(/gelöscht/, ({ client, password }) => deleteAccount({ client, body: { password } })),
  imprint: "/legal/imprint",
  privacy: "/legal/privacy",
  terms: "/legal/terms",
  ranking: "/legal/ranking",
  licenses: "/legal/licenses",
  "confirm-email": async () => (await receiveConfirmationMail()).links[0],
  "confirm-email-mail": async () => `/dev/mails/${(await receiveConfirmationMail()).id}`,
  "reset-password": async () => (await receivePasswordResetMail()).links[0],
  "reset-password-mail": async () => `/dev/mails/${(await receivePasswordResetMail()).id}`,
  "expired-link": "/reset-password/unknown",
};

for (const [name, url] of Object.entries(URLS_BY_PAGE_NAME)) {
  test(`public/${name} @loaded`, async ({ page }) => {
    await page.goto(new URL(typeof url === "string" ? url : await url(), API_URL).href);
    await saveScreenshots(page, `public/${name}-loaded`, ["light", "dark"]);
  });
}
