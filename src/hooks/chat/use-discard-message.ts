import { useTranslation } from "react-i18next";

import { useServices } from "@/services/services-context";
import { discardWrite } from "@/state/outbox";

/** Returns a function that deletes a failed message after a confirmation. */
export function useDiscardMessage(): (clientId: string) => Promise<void> {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  return async (clientId) => {
    const isConfirmed = await dialogs.confirm({
      title: t("chat.message.discardTitle"),
      message: t("chat.message.discardMessage"),
      confirmLabel: t("chat.message.discard"),
      isDestructive: true,
    });
    if (isConfirmed) discardWrite(clientId);
  };
}
