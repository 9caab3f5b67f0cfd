import { queryClient } from "@/api/query-client";
import { NEVER_PERSISTED } from "@/api/query-persistence";

/** Moderators share their queues, and other members' cases must not stay on their phones. */
export const MODERATION_QUERY_OPTIONS = { staleTime: 0, meta: NEVER_PERSISTED };

/** A decision, an undo or a species edit can change what any screen shows. */
export function refreshAfterModeration(): void {
  void queryClient.invalidateQueries();
}
