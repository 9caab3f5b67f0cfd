import { blockUser } from "@/api/generated";

import { registerUser } from "../../support/users";
import type { ScreenArea } from "../screen-entry";

export const accountArea: ScreenArea = {
  name: "account",
  screens: [
    { name: "overview", route: "/account", login: "pro", emptyState: "newUser" },
    { name: "profile", route: "/account/profile", login: "pro", isStatic: true },
    { name: "email", route: "/account/email", login: "free", isStatic: true },
    { name: "password", route: "/account/password", login: "free", isStatic: true },
    { name: "display", route: "/account/display", login: "free", isStatic: true },
    { name: "about", route: "/account/about", login: "free", isStatic: true },
    {
      name: "blocked-users",
      route: "/account/blocked-users",
      login: "free",
      emptyState: "newUser",
    },
    {
      name: "blocked-user",
      route: "/account/blocked-users",
      login: "newUser",
      isStatic: true,
      url: async ({ client }) => {
        const { user } = await registerUser({ displayName: "Exoten-Discount" });
        await blockUser({ client, path: { user_id: user.id } });
        return "/account/blocked-users";
      },
    },
    { name: "photo-events", route: "/account/photo-events", login: "pro", emptyState: "newUser" },
    { name: "notification-settings", route: "/account/notification-settings", login: "free" },
    { name: "subscription", route: "/account/subscription", login: "free" },
    { name: "active-subscription", route: "/account/subscription", login: "plus" },
    { name: "verification", route: "/account/verification", login: "pro", emptyState: "newUser" },
    { name: "new-verification", route: "/account/verification/new", login: "newUser" },
  ],
};
