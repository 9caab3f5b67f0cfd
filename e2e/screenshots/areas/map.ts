import { listExpos } from "@/api/generated";

import type { TestUser } from "../../support/users";
import { findRow } from "../demo-rows";
import type { ScreenArea } from "../screen-entry";

export async function findExpoId({ client }: TestUser) {
  return (await findRow(listExpos({ client }))).id;
}

export const mapArea: ScreenArea = {
  name: "map",
  screens: [
    { name: "map", route: "/map", login: "free" },
    {
      name: "pins",
      route: "/half-sheets/map-pins",
      login: "free",
      emptyState: "emptyPages",
      url: "/half-sheets/map-pins?minLat=50.72&maxLat=50.76&minLng=7.08&maxLng=7.12",
    },
    {
      name: "country",
      route: "/map",
      login: "free",
      interact: (page, texts) => page.getByRole("button", { name: texts.map.showCountry }).click(),
    },
    {
      name: "pin-preview",
      route: "/half-sheets/map-pins",
      login: "free",
      url: "/half-sheets/map-pins?minLat=50.3&maxLat=50.4&minLng=7.5&maxLng=7.7",
      isStatic: true,
    },
    { name: "expos", route: "/expos", login: "free", emptyState: "emptyPages" },
    {
      name: "expo",
      route: "/expos/[id]",
      login: "free",
      url: async (user) => `/expos/${await findExpoId(user)}`,
    },
  ],
};
