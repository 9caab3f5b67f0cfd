import type { ScreenArea } from "../screen-entry";

export const authArea: ScreenArea = {
  name: "auth",
  screens: [
    { name: "welcome", route: "/welcome", login: "signedOut", isStatic: true },
    { name: "sign-in", route: "/sign-in", login: "signedOut", isStatic: true },
    { name: "sign-up", route: "/sign-up", login: "signedOut", isStatic: true },
    { name: "reset-password", route: "/reset-password", login: "signedOut", isStatic: true },
    { name: "not-found", route: "/+not-found", login: "free", url: "/missing", isStatic: true },
  ],
};
