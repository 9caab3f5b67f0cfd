import type { ReactElement } from "react";

import type { ClutchDetail } from "@/api/generated";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonForm } from "@/components/ui/skeleton-form";
import { useClutch } from "@/hooks/breeding/use-breeding-queries";

type ClutchSheetProps = {
  clutchId: string;
  title: string;
  children: (clutch: ClutchDetail) => ReactElement;
};

/** Loads the clutch for `children`, which render their own `Sheet`. */
export function ClutchSheet({ clutchId, title, children }: ClutchSheetProps): ReactElement {
  const query = useClutch(clutchId);
  if (query.data) return children(query.data);

  return (
    <Sheet title={title}>
      <QueryFallback query={query} skeleton={<SkeletonForm />} />
    </Sheet>
  );
}
