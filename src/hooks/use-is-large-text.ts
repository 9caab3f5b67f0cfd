import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.35;

/** Whether the system font scale is large enough that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
