import type { ReactNode } from "react";

import { isNotFoundError } from "@/api/errors";
import { QueryFallback, type QueryStatus } from "@/components/ui/query-fallback";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SkeletonList } from "@/components/ui/skeleton-list";

type QueryViewProps<Data> = {
  query: QueryStatus & { data: Data | undefined };
  /** Rendered as given, without a gutter. Defaults to a list skeleton with the gutter. */
  skeleton?: ReactNode;
  notFound?: ReactNode;
  children: (data: Data) => ReactNode;
};

const DEFAULT_SKELETON = (
  <ScrollContent>
    <SkeletonList />
  </ScrollContent>
);

/** Cached data wins over every error except a 404, which means it was deleted or hidden. */
export function QueryView<Data>({
  query,
  skeleton = DEFAULT_SKELETON,
  notFound,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined && !isNotFoundError(query.error)) return children(query.data);

  return <QueryFallback query={query} skeleton={skeleton} notFound={notFound} />;
}
