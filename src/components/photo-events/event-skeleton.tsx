import type { ReactElement } from "react";

import { Columns } from "@/components/ui/columns";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton } from "@/components/ui/skeleton";
import { SkeletonGrid } from "@/components/ui/skeleton-grid";
import { radii, spacing } from "@/constants/theme";

export function EventSkeleton(): ReactElement {
  const panel = <Skeleton height={70} radius={radii.panel} />;

  return (
    <ScrollContent gap={spacing.md}>
      <Skeleton width="25%" height={22} />
      <Skeleton width="65%" height={26} />
      <Skeleton width="90%" />
      <Columns>
        {panel}
        {panel}
      </Columns>
      {panel}
      <SkeletonGrid rowCount={1} tileAspectRatio={1} />
    </ScrollContent>
  );
}
