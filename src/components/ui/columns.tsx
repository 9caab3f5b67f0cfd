import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";

/** Lays its children out in equal columns, and stacks them at large font scales. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.map(children, (child) =>
        child ? <View style={!isLargeText && styles.column}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
