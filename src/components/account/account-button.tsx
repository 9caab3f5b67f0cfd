import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";

export function AccountButton(): ReactElement {
  const { t } = useTranslation();

  return (
    <IconButton
      icon="account-outline"
      label={t("account.title")}
      onPress={() => router.navigate("/account")}
    />
  );
}
