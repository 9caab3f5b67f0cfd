import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon, type IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { openLegalPage, type LegalPage } from "@/utils/legal-pages";

const PAGE_ICONS: Record<LegalPage, IconName> = {
  terms: "file-document-outline",
  privacy: "shield-lock-outline",
  ranking: "sort-variant",
  imprint: "card-account-mail-outline",
  licenses: "code-tags",
};

export function LegalRow({ page }: { page: LegalPage }): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      role="link"
      icon={PAGE_ICONS[page]}
      title={t(`legal.${page}`)}
      trailing={<Icon name="open-in-new" size={18} color="textSecondary" />}
      onPress={() => openLegalPage(page)}
    />
  );
}
