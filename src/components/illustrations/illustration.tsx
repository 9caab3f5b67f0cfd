import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SOURCES_BY_NAME } from "./illustration-sources";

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
