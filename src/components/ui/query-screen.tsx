import type { ReactNode } from "react";

import { QueryFallback, type QueryStatus } from "@/components/ui/query-fallback";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader, type ScreenHeaderProps } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SkeletonForm } from "@/components/ui/skeleton-form";

type QueryScreenProps<Data> = {
  query: QueryStatus & { data: Data | undefined };
  /** Shown until `children` render their own header. */
  title: string;
  backIcon?: ScreenHeaderProps["backIcon"];
  children: (data: Data) => ReactNode;
};

/** A `QueryView` for children that render their own `Screen`, such as a `FormScreen`. */
export function QueryScreen<Data>({
  query,
  title,
  backIcon,
  children,
}: QueryScreenProps<Data>): ReactNode {
  // Cached data also wins over a 404, because unmounting a form would discard its input.
  if (query.data !== undefined) return children(query.data);

  return (
    <Screen>
      <ScreenHeader title={title} backIcon={backIcon} />
      <ScrollContent>
        <QueryFallback query={query} skeleton={<SkeletonForm />} />
      </ScrollContent>
    </Screen>
  );
}
