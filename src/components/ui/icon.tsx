import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const MAX_INLINE_SIZE = 18;

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Defaults to true for the small sizes, which stand in a line of text. */
  allowFontScaling?: boolean;
};

/** A decorative glyph. The surrounding element carries the accessible label. */
export function Icon({
  name,
  size = 22,
  color = "text",
  allowFontScaling,
}: IconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={allowFontScaling ?? size <= MAX_INLINE_SIZE}
      maxFontSizeMultiplier={1.4}
    />
  );
}
