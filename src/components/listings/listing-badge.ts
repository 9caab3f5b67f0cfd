import type { ListingAvailability } from "@/api/generated";
import type { Tone } from "@/constants/theme";
import { i18n } from "@/i18n";

export type ListingBadge = { label: string; tone: Tone };

/** Returns `null` for a listing that is on offer and not reserved. */
export function getAvailabilityBadge(
  availability: ListingAvailability,
  isReserved: boolean,
): ListingBadge | null {
  if (availability === "available") {
    return isReserved ? { label: i18n.t("listings.reserved"), tone: "info" } : null;
  }
  return {
    label: i18n.t(`listings.statuses.${availability}`),
    tone: availability === "sold" ? "success" : "neutral",
  };
}
