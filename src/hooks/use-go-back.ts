import { useRouter } from "expo-router";

/** Returns a function that closes the current route, or opens "/" when there is no history. */
export function useGoBack(): () => void {
  const router = useRouter();

  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
