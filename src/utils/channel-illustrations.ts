import type { ChannelIllustration, ChannelSummary } from "@/api/generated";
import type { IllustrationName } from "@/components/illustrations/illustration";

type VariantsByName = Record<string, IllustrationName>;

/** A channel stores one of twelve illustrations. These are closer ones, by `germanName`. */
export const VARIANTS_BY_ILLUSTRATION: Partial<Record<ChannelIllustration, VariantsByName>> = {
  snake: {
    Kornnattern: "corn-snake",
    Hakennasennattern: "hognose-snake",
    Boas: "boa",
    Teppichpythons: "carpet-python",
    "Baumpythons & Baumboas": "tree-python",
    "Königsnattern & Milchschlangen": "milk-snake",
    Strumpfbandnattern: "garter-snake",
    Kletternattern: "rat-snake",
    "Sandboas & Zwergpythons": "sand-boa",
    "Große Pythons": "albino-python",
    Giftschlangen: "pit-viper",
    "Genetik & Morphen": "albino-python",
  },
  gecko: {
    Taggeckos: "day-gecko",
    Kronengeckos: "crested-gecko",
    "Riesengeckos & Höckerkopfgeckos": "giant-gecko",
    "Zwerggeckos & Jungferngeckos": "dwarf-gecko",
    "Fettschwanzgeckos & Krallengeckos": "fat-tailed-gecko",
    Blattschwanzgeckos: "leaf-tailed-gecko",
    "Weitere Geckos": "tokay-gecko",
  },
  agama: {
    Dornschwanzagamen: "spiny-tailed-lizard",
    "Wasseragamen & weitere Agamen": "water-dragon",
    Leguane: "iguana",
    "Anolis & Basilisken": "water-dragon",
  },
  chameleon: { Pantherchamäleons: "panther-chameleon", Jemenchamäleons: "veiled-chameleon" },
  monitor: {
    "Großwarane & Tejus": "tegu",
    Skinke: "skink",
    "Eidechsen & weitere Echsen": "ocellated-lizard",
  },
  tortoise: {
    "Maurische & Breitrandschildkröten": "marginated-tortoise",
    Steppenschildkröten: "steppe-tortoise",
    "Tropische Landschildkröten": "red-footed-tortoise",
    Wasserschildkröten: "turtle",
    Moschusschildkröten: "turtle",
    Sumpfschildkröten: "turtle",
  },
  frog: {
    Laubfrösche: "tree-frog",
    "Hornfrösche & Bodenfrösche": "horned-frog",
    "Kröten & Unken": "toad",
    Axolotl: "axolotl",
    "Molche & Salamander": "salamander",
  },
  spider: { Springspinnen: "blue-spider", "Skorpione & Geißelspinnen": "scorpion" },
  "feeder-insect": { Gottesanbeterinnen: "mantis" },
  lamp: { "Heizung & Steuerung": "heat-lamp" },
};

export function getChannelIllustration({
  illustration,
  germanName,
}: ChannelSummary): IllustrationName {
  return VARIANTS_BY_ILLUSTRATION[illustration]?.[germanName] ?? illustration;
}
