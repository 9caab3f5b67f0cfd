import { modalSheetPresenter } from "@/services/native/modal-sheet-presenter";
import type { Services } from "@/services/services";

import { getDevApiUrl } from "../api-url";
import { fakeBilling } from "../fake-billing";
import { PreviewDatePicker } from "./preview-date-picker";
import { previewDialogs } from "./preview-dialogs";
import { PreviewMapView } from "./preview-map-view";
import { previewOutboxFiles } from "./preview-outbox-files";
import { createPreviewPushService } from "./preview-push-service";
import { previewQrScanner } from "./preview-qr-scanner";
import { previewSharing } from "./preview-sharing";
import { PreviewTabNavigator } from "./preview-tab-navigator";
import { startTextScaling } from "./preview-text-scaling";

const CREDENTIALS_KEY = "credentials";

export function createPreviewServices(): Services {
  // The screenshots store the system font scale to simulate under `fontScale`.
  const fontScale = localStorage.getItem("fontScale");
  if (fontScale) startTextScaling(Number(fontScale));

  return {
    // The end-to-end tests store the URL of their own server under `apiUrl`.
    apiUrl: localStorage.getItem("apiUrl") ?? getDevApiUrl(window.location.host),
    billing: fakeBilling,
    crashReporter: { setUserId: () => undefined, reportError: console.error },
    createUploadPart: async ({ uri, name, mimeType }) => {
      const response = await fetch(uri);
      return new File([await response.blob()], name, { type: mimeType });
    },
    dialogs: previewDialogs,
    outboxFiles: previewOutboxFiles,
    push: createPreviewPushService(),
    qrScanner: previewQrScanner,
    setColorScheme: () => undefined,
    sharing: previewSharing,
    sheetPresenter: modalSheetPresenter,
    tokenStorage: {
      read: () => localStorage.getItem(CREDENTIALS_KEY),
      write: (value) => localStorage.setItem(CREDENTIALS_KEY, value),
      clear: () => localStorage.removeItem(CREDENTIALS_KEY),
    },
    DatePicker: PreviewDatePicker,
    MapView: PreviewMapView,
    TabNavigator: PreviewTabNavigator,
  };
}
