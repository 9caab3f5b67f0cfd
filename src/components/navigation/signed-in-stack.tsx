import { Stack } from "expo-router";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useServices } from "@/services/services-context";
import { getSheetHeightRatio, MODAL_ROUTE_NAMES } from "@/utils/route-presentation";

export function SignedInStack(): ReactElement {
  const { language } = useTranslation().i18n;
  const { getScreenOptions, Frame } = useServices().sheetPresenter;
  const isLargeText = useIsLargeText();

  return (
    <Stack
      screenOptions={({ route }) => {
        const heightRatio = getSheetHeightRatio(route.name, isLargeText);
        const presentation = MODAL_ROUTE_NAMES.includes(route.name) ? "fullScreenModal" : "card";
        return {
          headerShown: false,
          presentation,
          ...(heightRatio && getScreenOptions(heightRatio)),
        };
      }}
      screenLayout={({ route, children }) => {
        const heightRatio = getSheetHeightRatio(route.name, isLargeText);
        if (heightRatio) return <Frame heightRatio={heightRatio}>{children}</Frame>;
        // The React Compiler caches formatted prices, dates and names until their screen remounts.
        return <Fragment key={language}>{children}</Fragment>;
      }}
    />
  );
}
