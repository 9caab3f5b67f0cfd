import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/constants/theme";

/** The part of a `BottomBar`'s padding that the keyboard may cover, as it covers the home bar. */
export function useKeyboardOverlap(): number {
  return Math.max(0, useSafeAreaInsets().bottom - spacing.sm);
}
