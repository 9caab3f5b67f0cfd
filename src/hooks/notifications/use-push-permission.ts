import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useServices } from "@/services/services-context";

interface PushPermission {
  isMissing: boolean;
  /** Shows the system's dialog or, after a refusal, offers the phone's settings. */
  requestPermission(): Promise<void>;
}

export function usePushPermission(): PushPermission {
  const { t } = useTranslation();
  const { dialogs, push } = useServices();
  // A stale query is refetched when the user returns from the phone's settings.
  const { data: isGranted, refetch } = useQuery({
    queryKey: ["pushPermission"],
    queryFn: () => push.hasPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    if (await push.register()) {
      await refetch();
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title: t("notifications.permission.title"),
      message: t("notifications.permission.settingsMessage"),
      confirmLabel: t("notifications.permission.openSettings"),
    });
    if (isConfirmed) await Linking.openSettings();
  }

  return { isMissing: isGranted === false, requestPermission };
}
