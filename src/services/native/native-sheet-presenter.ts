import { Platform } from "react-native";

import { radii } from "@/constants/theme";

import type { SheetPresenter } from "../sheet-presenter";
import { modalSheetPresenter } from "./modal-sheet-presenter";

const formSheetPresenter: SheetPresenter = {
  getScreenOptions: (heightRatio) => ({
    presentation: "formSheet",
    sheetAllowedDetents: [heightRatio],
    sheetCornerRadius: radii.tile,
    sheetGrabberVisible: true,
  }),
  Frame: ({ children }) => children,
};

// On Android, a `formSheet` ignores `usePreventRemove` when it is swiped away, which loses a form's
// input, and a tall one keeps its footer behind the keyboard.
export const nativeSheetPresenter =
  Platform.OS === "ios" ? formSheetPresenter : modalSheetPresenter;
