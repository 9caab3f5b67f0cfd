import type { ChannelIllustration, ChannelSummary } from "@/api/generated";
import type { IllustrationName } from "@/components/illustrations/illustration";

type VariantsByKey = Record<string, IllustrationName>;

/** A channel stores one of twelve illustrations. These are closer ones, by its `key`. */
export const VARIANTS_BY_ILLUSTRATION: Partial<Record<ChannelIllustration, VariantsByKey>> = {
  snake: {
    "corn-snakes": "corn-snake",
    "hognose-snakes": "hognose-snake",
    boas: "boa",
    "carpet-pythons": "carpet-python",
    "tree-pythons": "tree-python",
    kingsnakes: "milk-snake",
    "garter-snakes": "garter-snake",
    "rat-snakes": "rat-snake",
    "small-boids": "sand-boa",
    "large-pythons": "albino-python",
    "venomous-snakes": "pit-viper",
    genetics: "albino-python",
  },
  gecko: {
    "day-geckos": "day-gecko",
    "crested-geckos": "crested-gecko",
    "giant-geckos": "giant-gecko",
    "dwarf-geckos": "dwarf-gecko",
    "fat-tailed-geckos": "fat-tailed-gecko",
    "leaf-tailed-geckos": "leaf-tailed-gecko",
    "other-geckos": "tokay-gecko",
  },
  agama: {
    "spiny-tailed-lizards": "spiny-tailed-lizard",
    "other-agamas": "water-dragon",
    iguanas: "iguana",
    anoles: "water-dragon",
  },
  chameleon: { "panther-chameleons": "panther-chameleon", "veiled-chameleons": "veiled-chameleon" },
  monitor: {
    "large-monitors": "tegu",
    skinks: "skink",
    lacertids: "ocellated-lizard",
  },
  tortoise: {
    "mediterranean-tortoises": "marginated-tortoise",
    "horsfields-tortoises": "steppe-tortoise",
    "tropical-tortoises": "red-footed-tortoise",
    "pond-turtles": "turtle",
    "musk-turtles": "turtle",
    "box-turtles": "turtle",
  },
  frog: {
    "tree-frogs": "tree-frog",
    "horned-frogs": "horned-frog",
    toads: "toad",
    axolotls: "axolotl",
    newts: "salamander",
  },
  spider: { "jumping-spiders": "blue-spider", scorpions: "scorpion" },
  "feeder-insect": { mantises: "mantis" },
  lamp: { heating: "heat-lamp" },
};

export function getChannelIllustration({ illustration, key }: ChannelSummary): IllustrationName {
  if (!key) return illustration;
  return VARIANTS_BY_ILLUSTRATION[illustration]?.[key] ?? illustration;
}
