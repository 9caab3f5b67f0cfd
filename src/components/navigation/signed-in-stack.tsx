import { Stack } from "expo-router";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/services-context";

/** A route's top-level directory decides whether it is presented as a sheet. */
const SHEET_HEIGHT_RATIOS: Record<string, number> = { sheets: 0.92, "half-sheets": 0.6 };
/** These can open on top of a sheet, where iOS would show a pushed screen behind it. */
const MODAL_ROUTE_NAMES = ["crop-photo", "photo-viewer"];

function getSheetHeightRatio(routeName: string): number | undefined {
  const [directory = ""] = routeName.split("/");
  return SHEET_HEIGHT_RATIOS[directory];
}

export function isModalRoute(routeName: string): boolean {
  return MODAL_ROUTE_NAMES.includes(routeName) || getSheetHeightRatio(routeName) !== undefined;
}

export function SignedInStack(): ReactElement {
  const { language } = useTranslation().i18n;
  const { getScreenOptions, Frame } = useServices().sheetPresenter;

  return (
    <Stack
      screenOptions={({ route }) => {
        const heightRatio = getSheetHeightRatio(route.name);
        const presentation = MODAL_ROUTE_NAMES.includes(route.name) ? "fullScreenModal" : "card";
        return {
          headerShown: false,
          presentation,
          ...(heightRatio && getScreenOptions(heightRatio)),
        };
      }}
      screenLayout={({ route, children }) => {
        const heightRatio = getSheetHeightRatio(route.name);
        if (heightRatio) return <Frame heightRatio={heightRatio}>{children}</Frame>;
        // The React Compiler caches formatted prices, dates and names until their screen remounts.
        return <Fragment key={language}>{children}</Fragment>;
      }}
    />
  );
}
