import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const LINE_WIDTH = 2;

/** Joins the centres of two equal cards above it to the centre of one card below it. */
export function PedigreeConnector({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.connector, { height }]}>
      <View style={[styles.bracket, { borderColor: colors.borderStrong }]} />
      <View style={[styles.line, { backgroundColor: colors.borderStrong }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  connector: { alignItems: "center", opacity: 0.7 },
  bracket: {
    flex: 1,
    width: "52%",
    borderWidth: LINE_WIDTH,
    borderTopWidth: 0,
    borderBottomLeftRadius: spacing.sm,
    borderBottomRightRadius: spacing.sm,
  },
  line: { flex: 1, width: LINE_WIDTH },
});
