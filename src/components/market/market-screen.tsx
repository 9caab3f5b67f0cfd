import { router } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import type { ListingCount } from "@/api/generated";
import { AccountButton } from "@/components/account/account-button";
import { ListingCard } from "@/components/listings/listing-card";
import { MarketChips } from "@/components/market/market-chips";
import { MarketEmptyState } from "@/components/market/market-empty-state";
import { RecentSearches } from "@/components/market/recent-searches";
import { NotificationBell } from "@/components/notifications/notification-bell";
import { FloatingActionButton } from "@/components/ui/floating-action-button";
import { IconButton } from "@/components/ui/icon-button";
import { PageHeader } from "@/components/ui/page-header";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { Section } from "@/components/ui/section";
import { TextButton } from "@/components/ui/text-button";
import { MAX_BAR_FONT_SCALE, spacing } from "@/constants/theme";
import { useMarketFeed } from "@/hooks/market/use-market-feed";
import { useRecentSearches } from "@/hooks/market/use-recent-searches";
import { useSaveSearchAction } from "@/hooks/saved-searches/use-save-search-action";
import { updateMarketFilters } from "@/state/market-filters";
import { formatDecimal } from "@/utils/format-number";

function openFilterSheet(): void {
  Keyboard.dismiss();
  router.navigate("/sheets/market-filter");
}

function getResultsCaption(resultCount: ListingCount | undefined, t: TFunction): string {
  if (!resultCount?.count) return t("market.results.unknown");
  const { count, isCapped } = resultCount;
  const value = formatDecimal(count);
  return isCapped
    ? t("market.results.capped", { value })
    : t("market.results.count", { count, value });
}

export function MarketScreen(): ReactElement {
  const { t } = useTranslation();
  const { filters, feedQuery, resultCount, listRef, hasActiveFilters, isEmpty } = useMarketFeed();
  const recentSearches = useRecentSearches(filters.query);
  const saveSearchAction = useSaveSearchAction(filters);
  const createAction = {
    label: t("market.createListing"),
    onPress: () => router.navigate("/listings/new"),
  };

  return (
    <Screen>
      <PageHeader
        title={t("common.tabs.market")}
        actions={
          <>
            <IconButton
              icon="heart-outline"
              label={t("favorites.title")}
              onPress={() => router.navigate("/account/favorites")}
            />
            <NotificationBell />
            <AccountButton />
          </>
        }
      />
      <View style={styles.searchRow}>
        <SearchField
          value={filters.query}
          onChangeText={(query) => updateMarketFilters({ query })}
          placeholder={t("market.searchPlaceholder")}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.fill}
          {...recentSearches.searchFieldProps}
        />
        {recentSearches.isVisible ? (
          <TextButton
            label={t("common.cancel")}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            onPress={recentSearches.closeSearch}
          />
        ) : (
          <IconButton
            icon="tune-variant"
            label={t("market.filter.title")}
            isActive={hasActiveFilters}
            onPress={openFilterSheet}
          />
        )}
      </View>
      <View style={styles.fill}>
        <View aria-hidden={recentSearches.isVisible} style={styles.fill}>
          <View style={styles.chips}>
            <MarketChips filters={filters} onOpenFilters={openFilterSheet} />
          </View>
          <View
            aria-busy={feedQuery.isPlaceholderData}
            style={[styles.fill, feedQuery.isPlaceholderData && styles.stale]}
          >
            <PagedList
              ref={listRef}
              query={feedQuery}
              columnCount={2}
              renderItem={(listing) => <ListingCard listing={listing} />}
              hasFloatingButton
              header={
                saveSearchAction &&
                !isEmpty && (
                  <Section caption={getResultsCaption(resultCount, t)} action={saveSearchAction} />
                )
              }
              emptyState={
                <MarketEmptyState
                  isFiltered={hasActiveFilters || filters.query !== ""}
                  hasRadius={filters.radiusKm !== null}
                  createAction={createAction}
                  saveSearchAction={saveSearchAction}
                />
              }
            />
          </View>
          {!isEmpty && !feedQuery.isLoadingError && <FloatingActionButton {...createAction} />}
        </View>
        {recentSearches.isVisible && (
          <RecentSearches queries={recentSearches.queries} onClose={recentSearches.closeSearch} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  chips: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  fill: { flex: 1 },
  stale: { opacity: 0.55 },
});
