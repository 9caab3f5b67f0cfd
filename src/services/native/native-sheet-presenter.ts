import { radii } from "@/constants/theme";

import type { SheetPresenter } from "../sheet-presenter";

export const nativeSheetPresenter: SheetPresenter = {
  getScreenOptions: (heightRatio) => ({
    presentation: "formSheet",
    sheetAllowedDetents: [heightRatio],
    sheetCornerRadius: radii.tile,
    sheetGrabberVisible: true,
  }),
  Frame: ({ children }) => children,
};
