import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";

import type { ExpoDetail } from "@/api/generated";
import { PagedList } from "@/components/ui/paged-list";
import { formatMonthAndYear } from "@/utils/format-date";

import { ExpoRow } from "./expo-row";

type ExpoCalendarProps = {
  query: UseInfiniteQueryResult<InfiniteData<{ items: ExpoDetail[] }, unknown>, unknown>;
  onSelect: (expo: ExpoDetail) => void;
  emptyState: ReactNode;
  header?: ReactNode;
  hasFloatingButton?: boolean;
};

/** A list of expos with a heading for each month. */
export function ExpoCalendar({ onSelect, ...listProps }: ExpoCalendarProps): ReactElement {
  return (
    <PagedList
      {...listProps}
      isGrouped
      getSectionTitle={(expo) => formatMonthAndYear(expo.date)}
      renderItem={(expo) => <ExpoRow expo={expo} onPress={() => onSelect(expo)} />}
    />
  );
}
