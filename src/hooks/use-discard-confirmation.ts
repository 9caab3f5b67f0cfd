import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/services-context";

/** Asks before the current route closes, by button, gesture or Android back, while `isEnabled`. */
export function useDiscardConfirmation(isEnabled: boolean): void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();

  usePreventRemove(isEnabled, async ({ data }) => {
    const isConfirmed = await dialogs.confirm({
      title: t("form.discard.title"),
      message: t("form.discard.message"),
      confirmLabel: t("form.discard.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
