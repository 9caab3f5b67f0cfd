import { useRouter } from "expo-router";

import { session$ } from "@/state/session";

/** Returns a function that closes the current route, or opens the start route without a history. */
export function useGoBack(): () => void {
  const router = useRouter();

  return () => {
    if (router.canGoBack()) router.back();
    else router.replace(session$.userId.peek() ? "/" : "/welcome");
  };
}
