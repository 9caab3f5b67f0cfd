import { Appearance } from "react-native";

import type { Services } from "../services";
import { NativeDatePicker } from "./native-date-picker";
import { nativeDialogs } from "./native-dialogs";
import { isNativeMapAvailable, NativeMapView } from "./native-map-view";
import { nativeOutboxFiles } from "./native-outbox-files";
import { nativeQrScanner } from "./native-qr-scanner";
import { nativeSharing } from "./native-sharing";
import { nativeSheetPresenter } from "./native-sheet-presenter";
import { NativeTabNavigator } from "./native-tab-navigator";
import { createNativeUploadPart } from "./native-upload-part";
import { createNotifeePushService } from "./notifee-push-service";
import { secureTokenStorage } from "./secure-token-storage";
import { createSentryCrashReporter } from "./sentry-crash-reporter";
import { serverBilling } from "./server-billing";

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    billing: serverBilling,
    crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    createUploadPart: createNativeUploadPart,
    dialogs: nativeDialogs,
    outboxFiles: nativeOutboxFiles,
    push: createNotifeePushService(),
    qrScanner: nativeQrScanner,
    setColorScheme: Appearance.setColorScheme,
    sharing: nativeSharing,
    sheetPresenter: nativeSheetPresenter,
    tokenStorage: secureTokenStorage,
    DatePicker: NativeDatePicker,
    MapView: isNativeMapAvailable() ? NativeMapView : null,
    TabNavigator: NativeTabNavigator,
  };
}
