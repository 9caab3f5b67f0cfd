import { router } from "expo-router";
import type { TFunction } from "i18next";

import type { ButtonAction } from "@/components/ui/button";

/** Returns the button that leads from an empty screen to the market. */
export function createBrowseAction(t: TFunction): ButtonAction {
  return { label: t("market.browse"), onPress: () => router.dismissTo("/") };
}
