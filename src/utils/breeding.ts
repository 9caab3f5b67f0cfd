import type { ClutchItem, MatingDetail } from "@/api/generated";
import type { Tone } from "@/constants/theme";
import { i18n } from "@/i18n";

/** Selects the texts, which differ between eggs and live young. */
export type ClutchKind = "clutch" | "litter";

export function getClutchKind({ isLitter }: ClutchItem): ClutchKind {
  return isLitter ? "litter" : "clutch";
}

export function getOffspringKind({ isLiveBearing }: MatingDetail): ClutchKind {
  return isLiveBearing ? "litter" : "clutch";
}

/** "Gelege 2026-04" */
export function getClutchTitle(clutch: ClutchItem): string {
  return i18n.t(`breeding.${getClutchKind(clutch)}.title`, { code: clutch.code });
}

/** "Balu × Nala" */
export function getPairName({ maleName, femaleName }: MatingDetail): string {
  return `${maleName ?? i18n.t("breeding.mating.maleSources.unknown")} × ${femaleName}`;
}

export function getClutchBadge(clutch: ClutchItem): { label: string; tone: Tone } {
  switch (clutch.status) {
    case "incubating":
      return { label: i18n.t("breeding.views.incubating"), tone: "accent" };
    case "hatched":
      return { label: i18n.t(`breeding.${getClutchKind(clutch)}.hatched`), tone: "success" };
    case "failed":
      return { label: i18n.t("breeding.detail.failed"), tone: "neutral" };
  }
}

/** "4 Schlüpflinge" */
export function formatOutcome(clutch: ClutchItem): string {
  return i18n.t(`breeding.${getClutchKind(clutch)}.outcome`, { count: clutch.hatchedCount });
}
