import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListingSort } from "@/api/generated";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Panel } from "@/components/ui/panel";
import { useFormField } from "@/hooks/use-form-field";
import { useServices } from "@/services/services-context";

const SORT_ICONS: Record<ListingSort, IconName> = {
  newest: "clock-outline",
  price_asc: "sort-numeric-ascending",
  price_desc: "sort-numeric-descending",
  distance: "map-marker-distance",
};

export function SortField(): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { value, setValue } = useFormField<ListingSort>("sort");

  const showSortMenu = () =>
    dialogs.showMenu({
      title: t("market.filter.sort"),
      actions: Object.values(ListingSort).map((sort) => ({
        label: t(`market.sorts.${sort}`),
        icon: SORT_ICONS[sort],
        onSelect: () => setValue(sort),
      })),
    });

  return (
    <Panel isPadded={false}>
      <ListRow
        title={t("market.filter.sort")}
        value={t(`market.sorts.${value}`)}
        onPress={showSortMenu}
      />
    </Panel>
  );
}
