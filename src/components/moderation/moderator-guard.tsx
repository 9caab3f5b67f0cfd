import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundState } from "@/components/ui/not-found-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useAccount } from "@/hooks/use-account";

/** Shows `children` to moderators, and the locked state to everyone else. */
export function ModeratorGuard({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  if (role === "moderator") return children;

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
