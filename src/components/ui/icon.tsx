import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative glyph. The surrounding element carries the accessible label. */
export function Icon({ name, size = 22, color = "text" }: IconProps): ReactElement {
  const { colors } = useTheme();

  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
