import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { getModerationOverviewOptions } from "@/api/generated/@tanstack/react-query.gen";

/** Refetches the open counts each time the screen gains focus. */
export function useModerationOverview() {
  return useQuery({ ...getModerationOverviewOptions(), staleTime: 0, subscribed: useIsFocused() });
}
