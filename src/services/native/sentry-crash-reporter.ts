import { captureException, init, setUser } from "@sentry/react-native";
import Constants from "expo-constants";

import type { CrashReporter } from "../crash-reporter";

/** Reports carry the release and the user id. Without `dsn`, Sentry is never initialised. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    init({
      dsn,
      release: `sonnenplatz@${Constants.expoConfig?.version}`,
      sendDefaultPii: false,
      // Breadcrumbs record console output, accessibility labels and URLs, which hold user text.
      maxBreadcrumbs: 0,
    });
  }
  return {
    setUserId: (userId) => setUser(userId ? { id: userId } : null),
    reportError: (error) => void captureException(error),
  };
}
