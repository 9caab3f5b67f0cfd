import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ExpoDetail } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { PagedList } from "@/components/ui/paged-list";
import { Panel } from "@/components/ui/panel";
import { spacing } from "@/constants/theme";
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
export function ExpoCalendar({ query, onSelect, ...listProps }: ExpoCalendarProps): ReactElement {
  const expos = query.data?.pages.flatMap((page) => page.items) ?? [];
  const months = expos.map((expo) => formatMonthAndYear(expo.date));

  return (
    <PagedList
      {...listProps}
      query={query}
      renderItem={(expo, index) => (
        <>
          {months[index] !== months[index - 1] && (
            <AppText role="heading" variant="caption" style={styles.month}>
              {months[index]}
            </AppText>
          )}
          <Panel isPadded={false}>
            <ExpoRow expo={expo} onPress={() => onSelect(expo)} />
          </Panel>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingVertical: spacing.sm },
});
