import type { ScreenArea } from "../screen-entry";

export const privacyArea: ScreenArea = {
  name: "privacy",
  screens: [
    { name: "export", route: "/account/export", login: "pro" },
    {
      name: "finished-export",
      route: "/account/export",
      login: "newUser",
      interact: async (page, { privacy }) => {
        await page.getByRole("button", { name: privacy.export.request }).click();
        await page.getByRole("button", { name: privacy.export.download }).waitFor();
      },
    },
    { name: "deletion", route: "/account/delete", login: "pro", isStatic: true },
    { name: "confirmation", route: "/account/delete/confirm", login: "pro", isStatic: true },
  ],
};
