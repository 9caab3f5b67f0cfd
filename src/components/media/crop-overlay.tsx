import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, sizes } from "@/constants/theme";
import type { Size } from "@/utils/crop-geometry";

type CropOverlayProps = { canvasSize: Size; frameSize: Size };

/** Dims the canvas outside the centred frame and draws the rule-of-thirds grid inside it. */
export function CropOverlay({ canvasSize, frameSize }: CropOverlayProps): ReactElement {
  const maskWidth = (canvasSize.width - frameSize.width) / 2;
  const maskHeight = (canvasSize.height - frameSize.height) / 2;

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.mask,
        {
          borderLeftWidth: maskWidth,
          borderRightWidth: maskWidth,
          borderTopWidth: maskHeight,
          borderBottomWidth: maskHeight,
        },
      ]}
    >
      <View style={styles.frame}>
        <View style={[styles.gridLines, styles.middleColumn]} />
        <View style={[styles.gridLines, styles.middleRow]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mask: { borderColor: colors.dark.scrim },
  frame: { flex: 1, borderWidth: 2, borderColor: colors.dark.onPhoto },
  gridLines: { position: "absolute", borderColor: colors.dark.onPhoto, opacity: 0.55 },
  middleColumn: {
    top: 0,
    bottom: 0,
    left: "33.33%",
    right: "33.33%",
    borderLeftWidth: sizes.hairline,
    borderRightWidth: sizes.hairline,
  },
  middleRow: {
    left: 0,
    right: 0,
    top: "33.33%",
    bottom: "33.33%",
    borderTopWidth: sizes.hairline,
    borderBottomWidth: sizes.hairline,
  },
});
