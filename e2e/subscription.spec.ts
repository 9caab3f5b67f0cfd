import { getAccount } from "@/api/generated";

import { expect, test } from "./support/fixtures";
import { registerUser } from "./support/users";

test("buying a plan raises the account's limits", async ({ openApp }) => {
  const user = await registerUser();
  const page = await openApp(user, "/account");

  await page.getByRole("button", { name: /^Abo/ }).click();
  await page.getByRole("radio", { name: /^Pro/ }).click();
  await page.getByRole("button", { name: /^Pro für 6,99\s€ pro Monat abonnieren/ }).click();

  await expect(page.getByText("Sonnenplatz Pro")).toBeVisible();
  const { data: account } = await getAccount({ client: user.client });
  expect(account.limits).toMatchObject({ listings: null, boostsPerMonth: 5 });
});
