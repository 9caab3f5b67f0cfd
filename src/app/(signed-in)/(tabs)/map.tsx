import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountButton } from "@/components/account/account-button";
import { PageHeader } from "@/components/ui/page-header";
import { Screen } from "@/components/ui/screen";

export default function TabRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageHeader title={t("common.tabs.map")} actions={<AccountButton />} />
    </Screen>
  );
}
