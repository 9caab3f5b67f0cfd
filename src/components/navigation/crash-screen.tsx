import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { useServices } from "@/services/services-context";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useServices();

  useEffect(() => {
    SplashScreen.hide();
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <Screen>
      <ErrorState error={error} onRetry={retry} />
    </Screen>
  );
}
