import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundState } from "@/components/ui/not-found-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useAccount } from "@/hooks/use-account";

/** The routes under /moderation, which are locked for everyone but moderators. */
export function ModerationStack(): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  if (role === "moderator") return <Stack screenOptions={{ headerShown: false }} />;

  return (
    <Screen>
      <ScreenHeader />
      <NotFoundState
        title={t("moderation.locked.title")}
        message={t("moderation.locked.message")}
      />
    </Screen>
  );
}
