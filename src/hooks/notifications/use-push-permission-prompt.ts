import { useTranslation } from "react-i18next";

import { useServices } from "@/services/services-context";
import { storage } from "@/state/storage";

type PromptReason = "chat" | "listing" | "savedSearch" | "clutch";

const PROMPT_SHOWN_KEY = "push-prompt-shown";

/** Returns a function that offers push messages after an action, once per installation. */
export function usePushPermissionPrompt(): (reason: PromptReason) => Promise<void> {
  const { t } = useTranslation();
  const { dialogs, push } = useServices();

  return async (reason) => {
    if ((await push.hasPermission()) || storage.getBoolean(PROMPT_SHOWN_KEY)) return;
    storage.set(PROMPT_SHOWN_KEY, true);
    // iOS shows its own dialog only once, so "not now" must not use it up.
    const isAccepted = await dialogs.confirm({
      title: t(`notifications.prompt.${reason}.title`),
      message: t(`notifications.prompt.${reason}.message`),
      confirmLabel: t("notifications.prompt.accept"),
      cancelLabel: t("notifications.prompt.decline"),
    });
    if (isAccepted) await push.register();
  };
}
