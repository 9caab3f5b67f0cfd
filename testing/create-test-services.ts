import { NativeDatePicker } from "@/services/native/native-date-picker";
import { nativeSheetPresenter } from "@/services/native/native-sheet-presenter";
import { createNativeUploadPart } from "@/services/native/native-upload-part";
import type { Services } from "@/services/services";

import { fakeBilling } from "../dev/fake-billing";
import { PreviewTabNavigator } from "../dev/preview/preview-tab-navigator";

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: "",
    billing: fakeBilling,
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    createUploadPart: createNativeUploadPart,
    dialogs: { confirm: jest.fn().mockResolvedValue(true), showMenu: jest.fn() },
    outboxFiles: {
      saveFile: jest.fn().mockResolvedValue(undefined),
      getFileUri: (fileName) => `file:///outbox/${fileName}`,
      deleteFile: jest.fn(),
    },
    push: {
      register: jest.fn().mockResolvedValue(true),
      hasPermission: jest.fn().mockResolvedValue(true),
      onOpen: jest.fn(() => jest.fn()),
      display: jest.fn().mockResolvedValue(undefined),
      dismiss: jest.fn().mockResolvedValue(undefined),
      scheduleReminder: jest.fn().mockResolvedValue(undefined),
      cancelReminders: jest.fn().mockResolvedValue(undefined),
    },
    qrScanner: {
      Camera: () => null,
      hasPermission: jest.fn().mockResolvedValue(true),
      requestPermission: jest.fn().mockResolvedValue(true),
      openPermissionSettings: jest.fn(),
      decodeImage: jest.fn().mockResolvedValue([]),
    },
    setColorScheme: jest.fn(),
    sharing: {
      shareLink: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    sheetPresenter: nativeSheetPresenter,
    tokenStorage: { read: () => null, write: jest.fn(), clear: jest.fn() },
    DatePicker: NativeDatePicker,
    MapView: () => null,
    TabNavigator: PreviewTabNavigator,
    ...overrides,
  };
}
