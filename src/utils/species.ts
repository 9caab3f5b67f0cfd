import type { SpeciesGroup, SpeciesSummary } from "@/api/generated";
import type { IllustrationName } from "@/components/illustrations/illustration";
import { i18n } from "@/i18n";

const ILLUSTRATIONS_BY_GROUP: Record<SpeciesGroup, IllustrationName> = {
  snake: "snake",
  gecko: "gecko",
  agama: "agama",
  chameleon: "chameleon",
  monitor: "monitor",
  iguana: "iguana",
  skink: "skink",
  other_lizard: "monitor",
  tortoise: "tortoise",
  turtle: "turtle",
  frog: "frog",
  salamander: "salamander",
  spider: "spider",
  other_invertebrate: "terrarium",
};

/** The genera that look unlike the drawing of their group. */
const ILLUSTRATIONS_BY_GENUS: Record<string, IllustrationName> = {
  Boa: "boa",
  Eryx: "sand-boa",
  Heterodon: "hognose-snake",
  Lampropeltis: "milk-snake",
  Pantherophis: "corn-snake",
  Thamnophis: "garter-snake",
  Correlophus: "crested-gecko",
  Gekko: "tokay-gecko",
  Lygodactylus: "dwarf-gecko",
  Phelsuma: "day-gecko",
  Uromastyx: "spiny-tailed-lizard",
  Lacerta: "ocellated-lizard",
  Timon: "ocellated-lizard",
  Salvator: "tegu",
  Agalychnis: "tree-frog",
  Bombina: "toad",
  Ceratophrys: "horned-frog",
  Ambystoma: "axolotl",
  Androctonus: "scorpion",
  Hadrurus: "scorpion",
  Heterometrus: "scorpion",
  Pandinus: "scorpion",
  Hierodula: "mantis",
  Hymenopus: "mantis",
  Phyllocrania: "mantis",
  Acheta: "feeder-insect",
  Gryllus: "feeder-insect",
  Locusta: "feeder-insect",
};

/** Returns the common name in the app's language. */
export function getSpeciesName(
  species: Pick<SpeciesSummary, "germanName" | "englishName">,
): string {
  return i18n.language === "en" ? species.englishName : species.germanName;
}

export function getSpeciesIllustration({
  scientificName,
  group,
}: Pick<SpeciesSummary, "scientificName" | "group">): IllustrationName {
  const [genus = ""] = scientificName.split(" ");
  return ILLUSTRATIONS_BY_GENUS[genus] ?? ILLUSTRATIONS_BY_GROUP[group];
}
