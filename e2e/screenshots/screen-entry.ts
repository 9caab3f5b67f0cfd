import type { Page } from "@playwright/test";

import type { de } from "@/i18n/locales/de";

import type demoAccounts from "../../dev/accounts.json";
import type { TestUser } from "../support/users";

/** `newUser` registers an account, and `signedOut` uses none. */
export type Login = keyof typeof demoAccounts | "newUser" | "signedOut";

/** docs/screenshots.md describes the states. */
export type ScreenState = "loaded" | "narrow" | "large" | "loading" | "empty" | "error" | "offline";

export interface ScreenEntry {
  /** The start of the file names, unique within the area. */
  name: string;
  /** The route's path in src/app, without groups: `/listings/[id]`. */
  route: string;
  login: Login;
  /** Defaults to `route`. */
  url?: string | ((user: TestUser) => Promise<string>);
  /** Leads from `url` to the screen, which then has no loading, error and offline pictures. */
  interact?: (page: Page, texts: typeof de) => Promise<void>;
  /** True if the screen loads no data, and so has no loading, error and offline pictures. */
  isStatic?: boolean;
  /** Adds an empty picture: of a new account, or with the rows removed from each paged response. */
  emptyState?: "newUser" | "emptyPages";
}

export interface ScreenArea {
  name: string;
  screens: ScreenEntry[];
  skipReasonsByRoute?: Record<string, string>;
}
