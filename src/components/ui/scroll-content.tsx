import type { ReactElement, Ref } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";

import { spacing } from "@/constants/theme";
import { useRefreshControl } from "@/hooks/use-refresh-control";
import { useScrollPadding } from "@/hooks/use-scroll-padding";

type ScrollContentProps = ScrollViewProps & {
  ref?: Ref<ScrollView>;
  /** The vertical distance between children. */
  gap?: number;
  hasGutter?: boolean;
  hasFloatingButton?: boolean;
  /** Enables pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
};

export function ScrollContent({
  gap = spacing.lg,
  hasGutter = true,
  hasFloatingButton = false,
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  const paddingBottom = useScrollPadding(hasFloatingButton);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        hasGutter && styles.gutter,
        { gap, paddingBottom },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  gutter: { paddingHorizontal: spacing.gutter },
});
