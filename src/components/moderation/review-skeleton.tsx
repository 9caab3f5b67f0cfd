import type { ReactElement } from "react";

import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton } from "@/components/ui/skeleton";
import { SkeletonGrid } from "@/components/ui/skeleton-grid";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { radii } from "@/constants/theme";

/** The summary, evidence and rows of a report or an application. */
export function ReviewSkeleton(): ReactElement {
  return (
    <ScrollContent>
      <Skeleton height={70} radius={radii.panel} />
      <SkeletonList rowCount={3} hasThumbnail={false} />
      <SkeletonGrid rowCount={1} tileAspectRatio={1} />
    </ScrollContent>
  );
}
