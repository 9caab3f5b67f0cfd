import { confirmAdult, listAnimals } from "@/api/generated";

import {
  BREEDING_PATH,
  createBreeder,
  createHatchlingProfiles,
  publishFirstHatchling,
  recordClutch,
  recordHatch,
  recordMating,
} from "./support/breeding";
import { expect, test } from "./support/fixtures";

test("a clutch laid on 1 June with 55 to 65 days hatches from 26 July to 5 August", async ({
  openApp,
}) => {
  const { breeder } = await createBreeder();
  const page = await openApp(breeder, BREEDING_PATH);
  await recordMating(page);

  await recordClutch(page, "2026-06-01");

  await expect(page.getByText("26. Juli – 5. August")).toBeVisible();
});

test("4 hatched eggs become 4 animals with both parents linked", async ({ openApp }) => {
  const { breeder, father, mother } = await createBreeder();
  const page = await openApp(breeder, BREEDING_PATH);
  await recordMating(page);
  await recordClutch(page);
  await recordHatch(page, 4);

  await createHatchlingProfiles(page);

  await page.getByRole("button", { name: "Später" }).click();
  await expect(page.getByRole("button", { name: /^KP-26-/ })).toHaveCount(4);
  const { data } = await listAnimals({ client: breeder.client });
  const offspring = data.items.filter(
    ({ fatherId, motherId }) => fatherId === father.id && motherId === mother.id,
  );
  expect(offspring).toHaveLength(4);
});

test("the listing of a sibling copies the first one's price", async ({ openApp }) => {
  const { breeder } = await createBreeder();
  await confirmAdult({ client: breeder.client });
  const page = await openApp(breeder, BREEDING_PATH);
  await recordMating(page);
  await recordClutch(page);
  await recordHatch(page, 2);
  await createHatchlingProfiles(page);
  await publishFirstHatchling(page, "240");
  await page.getByRole("button", { name: "Anzeige ansehen" }).waitFor();
  await page.getByRole("button", { name: "Schließen" }).click();

  await page.getByRole("button", { name: "Nächstes Tier inserieren" }).click();
  await page.getByRole("button", { name: /^KP-26-02.*0\.0\.1/ }).click();

  await expect(page.getByLabel("Preis", { exact: true })).toHaveValue("240");
});
