import type { ReactElement } from "react";

import type { RecordKind } from "@/api/generated";
import type { IconName } from "@/components/ui/icon";
import { IconDisc } from "@/components/ui/icon-disc";
import { recordColors } from "@/constants/theme";

const ICONS_BY_KIND: Record<RecordKind, IconName> = {
  feeding: "silverware-fork-knife",
  weight: "scale",
  shedding: "weather-night",
  diary: "notebook-outline",
};

export function RecordDisc({ kind, size }: { kind: RecordKind; size?: number }): ReactElement {
  return <IconDisc icon={ICONS_BY_KIND[kind]} size={size} backgroundColor={recordColors[kind]} />;
}
