import type { ReactElement } from "react";

import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton } from "@/components/ui/skeleton";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { radii, spacing } from "@/constants/theme";

/** A large picture above rows. Unlike the other skeletons, it includes the gutter. */
export function SkeletonDetail({ aspectRatio }: { aspectRatio: number }): ReactElement {
  return (
    <ScrollContent gap={spacing.md}>
      <Skeleton aspectRatio={aspectRatio} radius={radii.panel} />
      <SkeletonList rowCount={3} />
    </ScrollContent>
  );
}
