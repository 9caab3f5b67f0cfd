import type { ScreenArea } from "../screen-entry";

export const authArea: ScreenArea = {
  name: "auth",
  screens: [
    { name: "welcome", route: "/welcome", login: "signedOut", isStatic: true },
    { name: "sign-in", route: "/sign-in", login: "signedOut", isStatic: true },
    { name: "sign-up", route: "/sign-up", login: "signedOut", isStatic: true },
    {
      name: "sign-up-profile",
      route: "/sign-up",
      login: "signedOut",
      interact: async (page, { common }) => {
        await page.getByLabel(common.email).fill("mara@example.com");
        await page.getByLabel(common.password, { exact: true }).fill("terrarium-2027");
        await page.getByRole("button", { name: common.next }).click();
      },
    },
    { name: "reset-password", route: "/reset-password", login: "signedOut", isStatic: true },
    { name: "not-found", route: "/+not-found", login: "free", url: "/missing", isStatic: true },
  ],
};
