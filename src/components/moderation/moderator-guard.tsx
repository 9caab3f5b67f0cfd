import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LockedScreen } from "@/components/ui/locked-screen";
import { useAccount } from "@/hooks/use-account";

/** Shows `children` to moderators, and the locked state to everyone else. */
export function ModeratorGuard({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  if (role === "moderator") return children;

  return (
    <LockedScreen title={t("moderation.locked.title")} message={t("moderation.locked.message")} />
  );
}
