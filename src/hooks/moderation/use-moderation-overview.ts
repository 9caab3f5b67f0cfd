import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import type { ModerationOverview } from "@/api/generated";
import { getModerationOverviewOptions } from "@/api/generated/@tanstack/react-query.gen";
import { MODERATION_QUERY_OPTIONS } from "@/hooks/moderation/moderation-cache";

/** Refetches the open counts each time the screen gains focus. */
export function useModerationOverview(): UseQueryResult<ModerationOverview> {
  return useQuery({
    ...getModerationOverviewOptions(),
    ...MODERATION_QUERY_OPTIONS,
    subscribed: useIsFocused(),
  });
}
