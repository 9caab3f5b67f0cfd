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
  Corallus: "tree-python",
  Eryx: "sand-boa",
  Heterodon: "hognose-snake",
  Lampropeltis: "milk-snake",
  Morelia: "carpet-python",
  Pantherophis: "corn-snake",
  Thamnophis: "garter-snake",
  Correlophus: "crested-gecko",
  Gekko: "tokay-gecko",
  Hemitheconyx: "fat-tailed-gecko",
  Lygodactylus: "dwarf-gecko",
  Phelsuma: "day-gecko",
  Rhacodactylus: "giant-gecko",
  Uroplatus: "leaf-tailed-gecko",
  Physignathus: "water-dragon",
  Uromastyx: "spiny-tailed-lizard",
  Furcifer: "panther-chameleon",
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

/** The species that look unlike the drawing of their genus. */
const ILLUSTRATIONS_BY_SPECIES: Record<string, IllustrationName> = {
  "Morelia azurea": "tree-python",
  "Morelia viridis": "tree-python",
  "Testudo horsfieldii": "steppe-tortoise",
  "Testudo marginata": "marginated-tortoise",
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
  return (
    ILLUSTRATIONS_BY_SPECIES[scientificName] ??
    ILLUSTRATIONS_BY_GENUS[genus] ??
    ILLUSTRATIONS_BY_GROUP[group]
  );
}
