import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ButtonAction } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { resetMarketFilters } from "@/state/market-filters";

type MarketEmptyStateProps = {
  isFiltered: boolean;
  hasRadius: boolean;
  createAction: ButtonAction;
  saveSearchAction?: ButtonAction;
};

export function MarketEmptyState({
  isFiltered,
  hasRadius,
  createAction,
  saveSearchAction,
}: MarketEmptyStateProps): ReactElement {
  const { t } = useTranslation();

  if (!isFiltered) {
    return (
      <EmptyState
        title={t("market.empty.title")}
        message={t("market.empty.unfilteredMessage")}
        action={createAction}
      />
    );
  }

  return (
    <EmptyState
      title={t("market.empty.title")}
      message={hasRadius ? t("market.empty.radiusMessage") : t("market.empty.filterMessage")}
      action={{ label: t("market.empty.reset"), onPress: resetMarketFilters }}
      secondaryAction={saveSearchAction}
    />
  );
}
