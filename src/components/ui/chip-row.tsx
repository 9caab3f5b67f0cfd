import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { spacing } from "@/constants/theme";

type ChipRowProps = {
  ref?: Ref<ScrollView>;
  children: ReactNode;
  /** Wraps onto several lines instead of scrolling. */
  isWrapping?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Belongs in a parent with the gutter: the row scrolls through it to the screen's edges. */
export function ChipRow({ ref, children, isWrapping = false, style }: ChipRowProps): ReactElement {
  if (isWrapping) return <View style={[styles.wrapping, style]}>{children}</View>;

  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
