import type { ReactElement } from "react";

import { ScrollContent } from "@/components/ui/scroll-content";
import { SkeletonLayout } from "@/components/ui/skeleton-layout";

const ROWS = [
  { height: 22, width: 90 },
  { height: 26, width: 220 },
  { height: 70, columnCount: 2 },
  { height: 70 },
  { height: 172, columnCount: 2 },
];

export function EventSkeleton(): ReactElement {
  return (
    <ScrollContent>
      <SkeletonLayout rows={ROWS} />
    </ScrollContent>
  );
}
