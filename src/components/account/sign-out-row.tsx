import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { signOut } from "@/api/authentication";
import { ListRow } from "@/components/ui/list-row";
import { useServices } from "@/services/services-context";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("auth.signOut.title"),
      message: t("auth.signOut.message"),
      confirmLabel: t("auth.signOut.action"),
    });
    if (isConfirmed) signOut();
  }

  return (
    <ListRow
      icon="logout"
      title={t("auth.signOut.action")}
      isDestructive
      onPress={confirmSignOut}
    />
  );
}
