import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingStatus, ListingStatusCounts } from "@/api/generated";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { formatDecimal } from "@/utils/format-number";

const PERMANENT_TABS: ListingStatus[] = ["active", "paused", "draft", "sold"];

type StatusTabsProps = {
  counts: ListingStatusCounts;
  value: ListingStatus;
  onChange: (status: ListingStatus) => void;
};

export function StatusTabs({ counts, value, onChange }: StatusTabsProps): ReactElement {
  const { t } = useTranslation();
  const hasRemovedTab = counts.removed > 0 || value === "removed";
  const statuses = hasRemovedTab ? PERMANENT_TABS.concat("removed") : PERMANENT_TABS;

  return (
    <ChipRow>
      {statuses.map((status) => (
        <Chip
          key={status}
          role="tab"
          label={`${t(`myListings.tabs.${status}`)} · ${formatDecimal(counts[status])}`}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}
