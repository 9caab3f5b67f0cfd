import { router } from "expo-router";

import { session$ } from "@/state/session";

/** Returns a function that closes the current route, or opens the start route without a history. */
export function useGoBack(): () => void {
  return () => {
    if (router.canGoBack()) router.back();
    else router.replace(session$.userId.peek() ? "/" : "/welcome");
  };
}
