import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { isNotFoundError } from "@/api/errors";
import { fetchNextPage, flattenPages } from "@/api/pagination";
import { ItemList, type ItemListProps } from "@/components/ui/item-list";
import { Notice } from "@/components/ui/notice";
import { QueryFallback } from "@/components/ui/query-fallback";
import { SkeletonGrid } from "@/components/ui/skeleton-grid";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type PagedListProps<Item> = Omit<ItemListProps<Item>, "items" | "onEndReached"> & {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }, unknown>, unknown>;
  emptyState: ReactNode;
  /** Defaults to a list or grid skeleton, by `columnCount`. */
  skeleton?: ReactNode;
};

/** An `ItemList` of an infinite query, with all its states. `onRefresh` runs beside the refetch. */
export function PagedList<Item extends object>({
  query,
  emptyState,
  skeleton,
  footer,
  onRefresh,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const data = isNotFoundError(query.error) ? undefined : query.data;
  const defaultSkeleton = (listProps.columnCount ?? 1) > 1 ? <SkeletonGrid /> : <SkeletonList />;
  const hasNextPageFailed = query.isFetchNextPageError && !query.isFetching;

  const loadNextPage = () => fetchNextPage(query);

  return (
    <ItemList
      {...listProps}
      items={flattenPages(data)}
      emptyState={
        data ? emptyState : <QueryFallback query={query} skeleton={skeleton ?? defaultSkeleton} />
      }
      onRefresh={() => Promise.all([query.refetch(), onRefresh?.()])}
      onEndReached={hasNextPageFailed ? undefined : loadNextPage}
      footer={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator
              aria-label={t("ui.loading")}
              color={colors.textSecondary}
              style={styles.spinner}
            />
          )}
          {hasNextPageFailed && (
            <Notice
              tone="neutral"
              icon="alert-circle-outline"
              message={t("ui.error.nextPage")}
              action={{ label: t("ui.retry"), onPress: loadNextPage }}
            />
          )}
          {footer}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.lg },
});
