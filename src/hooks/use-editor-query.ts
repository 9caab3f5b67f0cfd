import { useQuery, type QueryKey, type UseQueryOptions } from "@tanstack/react-query";
import { useState } from "react";

import type { QueryStatus } from "@/components/ui/query-fallback";

/**
 * Loads the row that a form starts from, and withholds cached data. Saving writes every field, so
 * a cached row would revert the changes made since.
 */
export function useEditorQuery<Data, Failure, Key extends QueryKey>(
  options: UseQueryOptions<Data, Failure, Data, Key>,
): QueryStatus & { data: Data | undefined } {
  const [mountTime] = useState(Date.now);
  const query = useQuery({ ...options, refetchOnMount: "always" });
  return { ...query, data: query.dataUpdatedAt >= mountTime ? query.data : undefined };
}
