import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

// Each file is 400 × 300. Do not minify them: the iOS decoder misreads arc flags without spaces.
const SOURCES_BY_NAME = {
  "agama": require("../../../assets/illustrations/agama.svg"),
  "axolotl": require("../../../assets/illustrations/axolotl.svg"),
  "chameleon": require("../../../assets/illustrations/chameleon.svg"),
  "egg": require("../../../assets/illustrations/egg.svg"),
  "feeder-insect": require("../../../assets/illustrations/feeder-insect.svg"),
  "frog": require("../../../assets/illustrations/frog.svg"),
  "gecko": require("../../../assets/illustrations/gecko.svg"),
  "iguana": require("../../../assets/illustrations/iguana.svg"),
  "lamp": require("../../../assets/illustrations/lamp.svg"),
  "mantis": require("../../../assets/illustrations/mantis.svg"),
  "mark": require("../../../assets/illustrations/mark.svg"),
  "monitor": require("../../../assets/illustrations/monitor.svg"),
  "salamander": require("../../../assets/illustrations/salamander.svg"),
  "scorpion": require("../../../assets/illustrations/scorpion.svg"),
  "skink": require("../../../assets/illustrations/skink.svg"),
  "snake": require("../../../assets/illustrations/snake.svg"),
  "spider": require("../../../assets/illustrations/spider.svg"),
  "sun": require("../../../assets/illustrations/sun.svg"),
  "terrarium": require("../../../assets/illustrations/terrarium.svg"),
  "tortoise": require("../../../assets/illustrations/tortoise.svg"),
  "turtle": require("../../../assets/illustrations/turtle.svg"),
};

export type IllustrationName = keyof typeof SOURCES_BY_NAME;

type IllustrationProps = {
  name: IllustrationName;
  /** The width in points. Without it, the drawing fits into its parent with a margin. */
  size?: number;
};

/** A decorative drawing on a transparent background, hidden from screen readers. */
export function Illustration({ name, size }: IllustrationProps): ReactElement {
  return (
    <Image
      aria-hidden
      source={SOURCES_BY_NAME[name]}
      contentFit="contain"
      cachePolicy="memory"
      recyclingKey={name}
      style={size ? { width: size, height: size * 0.75 } : styles.fitted}
    />
  );
}

const styles = StyleSheet.create({
  fitted: { position: "absolute", inset: "10%" },
});
