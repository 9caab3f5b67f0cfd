import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { spacing } from "@/constants/theme";
import { createBrowseAction } from "@/hooks/market/browse-action";
import { useSavedSearches } from "@/hooks/saved-searches/use-saved-searches";
import { formatSearchArea, formatSearchCriteria } from "@/utils/saved-search";

export function SavedSearchesScreen(): ReactElement {
  const { t } = useTranslation();
  const { searchesQuery, openSearch, deleteSearch, deletingSearchId } = useSavedSearches();

  return (
    <Screen>
      <ScreenHeader title={t("savedSearches.title")} />
      <QueryView query={searchesQuery}>
        {({ items, limit }) => (
          <ScrollContent onRefresh={searchesQuery.refetch}>
            {items.length === 0 ? (
              <EmptyState
                illustration="chameleon"
                title={t("savedSearches.empty.title")}
                message={t("savedSearches.empty.message")}
                action={createBrowseAction(t)}
              />
            ) : (
              <Section
                caption={t("savedSearches.usage", { used: items.length, limit })}
                footnote={t("savedSearches.footnote")}
              >
                <ListGroup>
                  {items.map((search) => (
                    <View key={search.id} style={styles.row}>
                      <View style={styles.search}>
                        <ListRow
                          leading={<IconDisc icon="bell-ring-outline" tone="accent" />}
                          title={formatSearchCriteria(search)}
                          subtitle={formatSearchArea(search)}
                          hasChevron={false}
                          onPress={() => openSearch(search)}
                        />
                      </View>
                      <IconButton
                        icon="trash-can-outline"
                        variant="ghost"
                        label={t("savedSearches.delete.action")}
                        isLoading={search.id === deletingSearchId}
                        onPress={() => deleteSearch(search)}
                      />
                    </View>
                  ))}
                </ListGroup>
              </Section>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  search: { flex: 1, marginRight: -spacing.sm },
});
