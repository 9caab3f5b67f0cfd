import type { ReactElement } from "react";

import { AppProviders } from "@/components/navigation/app-providers";
import { RootStack } from "@/components/navigation/root-stack";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/crash-screen";

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
