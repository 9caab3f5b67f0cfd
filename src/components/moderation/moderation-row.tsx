import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CountBadge } from "@/components/ui/count-badge";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { useModerationOverview } from "@/hooks/moderation/use-moderation-overview";

type ModerationRowProps = Pick<ListRowProps, "title" | "subtitle" | "icon" | "leading"> & {
  href: Href;
  openCount?: number;
};

export function ModerationRow({
  href,
  openCount = 0,
  ...rowProps
}: ModerationRowProps): ReactElement {
  const { t } = useTranslation();
  const { title } = rowProps;

  return (
    <ListRow
      {...rowProps}
      aria-label={openCount > 0 ? t("moderation.hub.rowLabel", { title, openCount }) : title}
      trailing={<CountBadge count={openCount} />}
      hasChevron
      onPress={() => router.navigate(href)}
    />
  );
}

/** The account screen's link to the hub, with the sum of its open counts. */
export function ModerationHubRow(): ReactElement {
  const { t } = useTranslation();
  const { data } = useModerationOverview();

  return (
    <ModerationRow
      icon="shield-account-outline"
      title={t("moderation.hub.title")}
      href="/moderation"
      openCount={data && Object.values(data).reduce((sum, count) => sum + count, 0)}
    />
  );
}
