import { useState } from "react";
import { useWindowDimensions, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/constants/theme";
import { PHOTO_ASPECT_RATIO } from "@/utils/crop-geometry";

export function usePhotoHeaderHeight(): number {
  return useSafeAreaInsets().top + sizes.touchTarget + 2 * spacing.sm;
}

/** `isCollapsed` is true once the carousel in the view that receives `onScroll` has scrolled away. */
export function usePhotoHeader(): { isCollapsed: boolean; onScroll: ScrollViewProps["onScroll"] } {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapseOffset = useWindowDimensions().width / PHOTO_ASPECT_RATIO - usePhotoHeaderHeight();

  return {
    isCollapsed,
    onScroll: ({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset),
  };
}
