import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/constants/theme";

/** The bottom padding that lets scrolling content clear the home bar and a floating button. */
export function useScrollPadding(hasFloatingButton: boolean): number {
  const insets = useSafeAreaInsets();

  return insets.bottom + spacing.xl + (hasFloatingButton ? sizes.button + spacing.sm : 0);
}
