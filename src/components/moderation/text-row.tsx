import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { spacing, type TextVariant } from "@/constants/theme";

type TextRowProps = { label: string; text: string; variant?: TextVariant };

/** A `ListGroup` row for a text that can be copied. */
export function TextRow({ label, text, variant }: TextRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="secondary">{label}</AppText>
      <AppText selectable variant={variant}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, padding: spacing.rowInset },
});
