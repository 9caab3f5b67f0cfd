import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** Whether the window is narrow enough that crowded rows must shrink or drop an element. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
