import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "@/utils/crop-geometry";

/** Measures the view that receives `onLayout`. `size` is null until that view has an area. */
export function useLayoutSize(): {
  size: Size | null;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [size, setSize] = useState<Size | null>(null);

  const onLayout = (event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  };

  return { size, onLayout };
}
