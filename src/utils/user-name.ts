import type { UserSummary } from "@/api/generated";
import { i18n } from "@/i18n";

/** Returns the display name, or "Gelöschtes Konto". */
export function getUserName(user: Pick<UserSummary, "displayName" | "isDeleted">): string {
  return user.isDeleted ? i18n.t("listings.user.deleted") : user.displayName;
}
