import type { SpeciesGroup, SpeciesSummary } from "@/api/generated";
import type { IllustrationName } from "@/components/illustrations/illustration";
import { i18n } from "@/i18n";

const ILLUSTRATIONS_BY_GROUP: Record<SpeciesGroup, IllustrationName> = {
  snake: "snake",
  gecko: "gecko",
  agama: "agama",
  chameleon: "chameleon",
  monitor: "monitor",
  iguana: "agama",
  skink: "monitor",
  other_lizard: "monitor",
  tortoise: "tortoise",
  turtle: "tortoise",
  frog: "frog",
  salamander: "frog",
  spider: "spider",
  other_invertebrate: "feeder-insect",
};

/** Returns the common name in the app's language. */
export function getSpeciesName(
  species: Pick<SpeciesSummary, "germanName" | "englishName">,
): string {
  return i18n.language === "en" ? species.englishName : species.germanName;
}

export function getGroupIllustration(group: SpeciesGroup): IllustrationName {
  return ILLUSTRATIONS_BY_GROUP[group];
}
