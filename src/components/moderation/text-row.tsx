import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { spacing } from "@/constants/theme";

/** A `ListGroup` row for a long text that can be copied. */
export function TextRow({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="secondary">{label}</AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, padding: spacing.rowInset },
});
