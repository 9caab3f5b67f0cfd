import { useWindowDimensions } from "react-native";

import { sizes } from "@/constants/theme";

/** Whether the window is narrow enough that crowded rows must shrink or drop an element. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < sizes.minRegularScreenWidth;
}
