import type { ComponentType } from "react";
import type { ColorSchemeName } from "react-native";

import type { BillingService } from "./billing";
import type { CrashReporter } from "./crash-reporter";
import type { DatePickerProps } from "./date-picker";
import type { Dialogs } from "./dialogs";
import type { MapViewProps } from "./map-view";
import type { OutboxFiles } from "./outbox-files";
import type { PushService } from "./push";
import type { QrScanner } from "./qr-scanner";
import type { Sharing } from "./sharing";
import type { SheetPresenter } from "./sheet-presenter";
import type { TabNavigatorProps } from "./tab-navigator";
import type { TokenStorage } from "./token-storage";
import type { CreateUploadPart } from "./upload-part";

/** Everything that differs between the release, the dev build, the preview and the tests. */
export interface Services {
  apiUrl: string;
  billing: BillingService;
  crashReporter: CrashReporter;
  createUploadPart: CreateUploadPart;
  dialogs: Dialogs;
  outboxFiles: OutboxFiles;
  push: PushService;
  qrScanner: QrScanner;
  /** Applies to native views, such as alerts, sheets and the keyboard. */
  setColorScheme: (colorScheme: ColorSchemeName) => void;
  sharing: Sharing;
  sheetPresenter: SheetPresenter;
  tokenStorage: TokenStorage;
  DatePicker: ComponentType<DatePickerProps>;
  /** `null` in a build that cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
  TabNavigator: ComponentType<TabNavigatorProps>;
}
