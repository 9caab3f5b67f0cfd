import type { Page } from "@playwright/test";

import { getPedigreeShare, RecordKind } from "@/api/generated";
import type { de } from "@/i18n/locales/de";

import type { TestUser } from "../../support/users";
import { resetNavigation } from "../app-loader";
import { findAnimalId } from "../demo-rows";
import type { ScreenArea, ScreenEntry } from "../screen-entry";

const ANIMAL_NAME = "KP-26-03";

/** Replaces `[id]` in `url` with the id of a demo animal. */
function createAnimalUrl(url: string, animalName = ANIMAL_NAME) {
  return async (user: TestUser) => url.replace("[id]", await findAnimalId(user, animalName));
}

async function addFirstAnimal(page: Page, texts: typeof de) {
  await page.getByRole("textbox", { name: texts.animals.fields.name }).fill("Mango");
  await page.getByRole("button", { name: new RegExp(`^${texts.species.label}`) }).click();
  await page.getByRole("button", { name: /Eublepharis macularius/ }).click();
  await page.getByRole("button", { name: texts.form.save }).click();
  await page.getByRole("button", { name: texts.records.add }).waitFor();
}

const TAB_SCREENS = [...Object.values(RecordKind), "pedigree" as const].map((tab): ScreenEntry => ({
  name: `detail-${tab}`,
  route: "/animals/[id]",
  login: "pro",
  url: createAnimalUrl("/animals/[id]", "Nala"),
  interact: (page, texts) =>
    page.getByRole("tab", { name: texts.animals.detail.tabs[tab] }).click(),
}));

const NEW_RECORD_SCREENS = Object.values(RecordKind).map((kind): ScreenEntry => ({
  name: `new-${kind}`,
  route: "/sheets/new-record",
  login: "pro",
  url: createAnimalUrl(`/sheets/new-record?animalId=[id]&kind=${kind}`),
  // All kinds share their loading, error and offline states.
  isStatic: kind !== "feeding",
}));

export const animalsArea: ScreenArea = {
  name: "animals",
  screens: [
    { name: "list", route: "/animals", login: "pro", emptyState: "newUser" },
    {
      name: "due",
      route: "/animals",
      login: "pro",
      url: "/animals?segment=due",
      emptyState: "newUser",
    },
    {
      name: "first-animal",
      route: "/animals/[id]",
      login: "newUser",
      url: "/animals/new",
      interact: addFirstAnimal,
    },
    {
      name: "first-schedule",
      route: "/animals",
      login: "newUser",
      url: "/animals/new",
      interact: async (page, texts) => {
        await addFirstAnimal(page, texts);
        await resetNavigation(page, "/animals?segment=due");
      },
    },
    {
      name: "feeding-schedule",
      route: "/half-sheets/feeding-schedule",
      login: "pro",
      url: createAnimalUrl("/half-sheets/feeding-schedule?animalId=[id]"),
    },
    { name: "selection", route: "/animals/selection", login: "pro", emptyState: "newUser" },
    {
      name: "husbandry",
      route: "/half-sheets/husbandry",
      login: "pro",
      url: "/animals/selection",
      interact: async (page, texts) => {
        await page.getByRole("button", { name: texts.animals.selection.selectAll }).click();
        await page.getByRole("button", { name: texts.animals.selection.enclosure }).click();
      },
    },
    { name: "archive", route: "/animals/archive", login: "pro", emptyState: "newUser" },
    { name: "new", route: "/animals/new", login: "pro", isStatic: true },
    { name: "detail", route: "/animals/[id]", login: "pro", url: createAnimalUrl("/animals/[id]") },
    ...TAB_SCREENS,
    {
      name: "detail-archived",
      route: "/animals/[id]",
      login: "pro",
      url: createAnimalUrl("/animals/[id]", "Simba"),
      isStatic: true,
    },
    {
      name: "edit",
      route: "/animals/[id]/edit",
      login: "pro",
      url: createAnimalUrl("/animals/[id]/edit"),
    },
    {
      name: "pedigree",
      route: "/animals/[id]/pedigree",
      login: "pro",
      url: createAnimalUrl("/animals/[id]/pedigree"),
    },
    {
      name: "share",
      route: "/animals/[id]/share",
      login: "pro",
      url: createAnimalUrl("/animals/[id]/share"),
    },
    {
      name: "parent",
      route: "/half-sheets/parent",
      login: "pro",
      url: createAnimalUrl("/half-sheets/parent?animalId=[id]&role=mother"),
    },
    {
      name: "add-record",
      route: "/half-sheets/add-record",
      login: "pro",
      url: createAnimalUrl("/half-sheets/add-record?animalId=[id]"),
    },
    ...NEW_RECORD_SCREENS,
    {
      name: "edit-record",
      route: "/sheets/edit-record",
      login: "pro",
      url: createAnimalUrl("/animals/[id]"),
      interact: async (page, texts) => {
        await page.getByText(texts.animals.detail.tabs.shedding, { exact: true }).click();
        await page.getByRole("button", { name: texts.records.shedding.complete }).first().click();
      },
    },
    { name: "feeding-round", route: "/animals/feeding-round", login: "pro", emptyState: "newUser" },
    {
      name: "portion",
      route: "/half-sheets/portion",
      login: "pro",
      url: "/animals/feeding-round",
      interact: (page, texts) => page.getByText(texts.records.round.changeAll).click(),
    },
    { name: "scan", route: "/scan", login: "pro", isStatic: true },
    {
      name: "shared-pedigree",
      route: "/share/pedigree/[token]",
      login: "pro",
      url: async (user) => {
        const path = { animal_id: await findAnimalId(user, ANIMAL_NAME) };
        const { data: share } = await getPedigreeShare({ client: user.client, path });
        return `/share/pedigree/${share.token}`;
      },
    },
  ],
};
