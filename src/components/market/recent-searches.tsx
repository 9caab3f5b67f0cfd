import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { KeyboardScrollContent } from "@/components/ui/keyboard-scroll-content";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { updateMarketFilters } from "@/state/market-filters";
import { addRecentSearch, clearRecentSearches, removeRecentSearch } from "@/state/recent-searches";

type RecentSearchesProps = { queries: string[]; onClose: () => void };

/** Covers its parent, so that the feed below keeps its scroll position. */
export function RecentSearches({ queries, onClose }: RecentSearchesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  // Android's back button hides the keyboard without blurring the search field.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidHide", onClose);
    return () => subscription.remove();
  }, [onClose]);

  function repeatSearch(query: string): void {
    updateMarketFilters({ query });
    addRecentSearch(query);
    onClose();
  }

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <KeyboardScrollContent>
        <Section
          caption={t("market.recentSearches.title")}
          action={{ label: t("market.recentSearches.clear"), onPress: clearRecentSearches }}
        >
          <ListGroup>
            {queries.map((query) => (
              <View key={query} style={styles.row}>
                <View style={styles.query}>
                  <ListRow
                    icon="history"
                    title={query}
                    titleVariant="body"
                    titleLineCount={2}
                    hasChevron={false}
                    onPress={() => repeatSearch(query)}
                  />
                </View>
                <IconButton
                  icon="close"
                  variant="ghost"
                  label={t("ui.remove", { label: query })}
                  onPress={() => removeRecentSearch(query)}
                />
              </View>
            ))}
          </ListGroup>
        </Section>
      </KeyboardScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  query: { flex: 1, marginRight: -spacing.sm },
});
