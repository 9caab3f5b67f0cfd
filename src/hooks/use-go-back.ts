import { router } from "expo-router";

import { useFocusGuard } from "@/hooks/use-focus-guard";
import { session$ } from "@/state/session";

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(session$.userId.peek() ? "/" : "/welcome");
}

/** Returns a function that closes the caller's route, or opens the start route without a history. */
export function useGoBack(): () => void {
  return useFocusGuard(goBack);
}
