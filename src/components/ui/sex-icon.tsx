import type { ReactElement } from "react";

import type { Sex } from "@/api/generated";
import { Icon } from "@/components/ui/icon";
import type { ColorName } from "@/constants/theme";

type SexIconProps = { sex: Sex | null; size?: number; color?: ColorName };

/** Renders nothing unless `sex` is male or female. */
export function SexIcon({
  sex,
  size = 14,
  color = "textSecondary",
}: SexIconProps): ReactElement | null {
  if (sex === null || sex === "unknown") return null;

  return <Icon name={`gender-${sex}`} size={size} color={color} />;
}
