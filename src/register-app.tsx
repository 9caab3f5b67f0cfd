import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";

import { configureApiClient } from "@/api/client";
import { connectQueryManagers } from "@/api/query-managers";
import { onSocketConnect, startSocket } from "@/api/socket";
import { AppRoot } from "@/app-root";
import { updateLanguage } from "@/i18n";
import type { Services } from "@/services/services";
import { startAccountCleanup } from "@/state/account-cleanup";
import { flushOutbox, startOutbox } from "@/state/outbox";
import { WRITE_KINDS } from "@/state/outbox-kinds";
import { onSessionEnd, restoreSession, session$ } from "@/state/session";
import { onForeground } from "@/utils/app-state";
// Routes load later, but `restoreSession` may already have to erase these.
import "@/state/market-filters";
import "@/state/recent-searches";

/** Starts the app with the `services` of the calling entry point. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  configureApiClient(services.apiUrl);
  connectQueryManagers();
  onForeground(updateLanguage);
  session$.userId.onChange(({ value }) => services.crashReporter.setUserId(value));
  onSessionEnd(() => {
    void services.push.dismiss();
    void services.push.cancelReminders();
  });
  restoreSession(services.tokenStorage);
  startOutbox(WRITE_KINDS, services);
  startAccountCleanup(services);
  onSocketConnect(() => void flushOutbox());
  startSocket();
  registerRootComponent(() => <AppRoot services={services} />);
}
