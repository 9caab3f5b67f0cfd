import { listClutches, type ClutchStage } from "@/api/generated";

import type { TestUser } from "../../support/users";
import { findRow } from "../demo-rows";
import type { ScreenArea, ScreenEntry } from "../screen-entry";

/** Replaces `[clutchId]` and `[matingId]` in `url` with the ids of a demo clutch in `stage`. */
function createClutchUrl(url: string, stage: ClutchStage = "incubating") {
  return async ({ client }: TestUser) => {
    const clutch = await findRow(listClutches({ client, query: { stage } }));
    return url.replace("[clutchId]", clutch.id).replace("[matingId]", clutch.matingId);
  };
}

export const breedingArea: ScreenArea = {
  name: "breeding",
  screens: [
    {
      name: "overview",
      route: "/animals",
      login: "pro",
      url: "/animals?segment=breeding",
      emptyState: "emptyPages",
    },
    ...(["finished", "matings"] as const).map((view): ScreenEntry => ({
      name: view,
      route: "/animals",
      login: "pro",
      url: "/animals?segment=breeding",
      interact: (page, texts) =>
        page.getByText(texts.breeding.views[view], { exact: true }).click(),
    })),
    { name: "locked", route: "/animals", login: "free", url: "/animals?segment=breeding" },
    { name: "new-mating", route: "/matings/new", login: "pro", isStatic: true },
    {
      name: "animal-picker",
      route: "/sheets/animal-picker",
      login: "pro",
      url: "/matings/new",
      interact: (page) =>
        page.getByRole("button", { name: /Weibchen auswählen|Select the female/ }).click(),
    },
    {
      name: "mating",
      route: "/matings/[id]",
      login: "pro",
      url: createClutchUrl("/matings/[matingId]"),
    },
    {
      name: "edit-mating",
      route: "/matings/[id]/edit",
      login: "pro",
      url: createClutchUrl("/matings/[matingId]/edit"),
    },
    {
      name: "new-clutch",
      route: "/clutches/new",
      login: "pro",
      url: createClutchUrl("/clutches/new?matingId=[matingId]"),
    },
    {
      name: "clutch",
      route: "/clutches/[id]",
      login: "pro",
      url: createClutchUrl("/clutches/[clutchId]"),
    },
    {
      name: "finished-clutch",
      route: "/clutches/[id]",
      login: "pro",
      url: createClutchUrl("/clutches/[clutchId]", "finished"),
      isStatic: true,
    },
    {
      name: "edit-clutch",
      route: "/clutches/[id]/edit",
      login: "pro",
      url: createClutchUrl("/clutches/[clutchId]/edit"),
    },
    {
      name: "hatch",
      route: "/sheets/hatch",
      login: "pro",
      url: createClutchUrl("/sheets/hatch?clutchId=[clutchId]"),
    },
    {
      name: "hatchlings",
      route: "/sheets/hatchlings",
      login: "pro",
      url: createClutchUrl("/sheets/hatchlings?clutchId=[clutchId]", "finished"),
    },
  ],
};
