import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View, type ScrollViewProps } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { radii, sizes, spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useRefreshControl } from "@/hooks/use-refresh-control";
import { useScrollPadding } from "@/hooks/use-scroll-padding";
import { useTheme } from "@/hooks/use-theme";

const CELL_GAP = spacing.md;

export type ItemListProps<Item> = {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  /** Defaults to the item's `id`. */
  getItemKey?: (item: Item) => string;
  /** Names the recycling pool of an item, in lists with several kinds of rows. */
  getItemType?: (item: Item) => string;
  /** In a one-column list, starts a section wherever it differs from the previous item's. */
  getSectionTitle?: (item: Item) => string;
  /** Scrolls with the items and stays in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactNode;
  /** Becomes 1 at large font scales. */
  columnCount?: number;
  /** Draws the items as the rows of one panel, like `ListGroup`, instead of separate cards. */
  isGrouped?: boolean;
  hasFloatingButton?: boolean;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
  onScroll?: ScrollViewProps["onScroll"];
};

function getDefaultKey(item: object, index: number): string {
  return String("id" in item ? item.id : index);
}

/** A virtualised list with the gutter and even gaps. */
export function ItemList<Item extends object>({
  ref,
  items,
  renderItem,
  getItemKey,
  getItemType,
  getSectionTitle,
  header,
  footer,
  emptyState,
  columnCount = 1,
  isGrouped = false,
  hasFloatingButton = false,
  onRefresh,
  onEndReached,
  onScroll,
}: ItemListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const paddingBottom = useScrollPadding(hasFloatingButton);
  const refreshControl = useRefreshControl(onRefresh);

  const sectionTitles = getSectionTitle ? items.map(getSectionTitle) : [];
  const isSectionStart = (index: number) =>
    index === 0 || sectionTitles[index] !== sectionTitles[index - 1];

  const getGroupedRowStyle = (index: number) => [
    styles.groupedRow,
    { backgroundColor: colors.surface, borderColor: colors.border },
    isSectionStart(index) && styles.firstGroupedRow,
    (index === items.length - 1 || isSectionStart(index + 1)) && styles.lastGroupedRow,
  ];

  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={getItemKey ?? getDefaultKey}
      getItemType={getItemType}
      numColumns={isLargeText ? 1 : columnCount}
      renderItem={({ item, index }) => (
        <>
          {isSectionStart(index) && !!sectionTitles[index] && (
            <AppText role="heading" variant="caption" style={styles.sectionTitle}>
              {sectionTitles[index]}
            </AppText>
          )}
          <View style={isGrouped ? getGroupedRowStyle(index) : styles.cell}>
            {renderItem(item, index)}
          </View>
        </>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      // FlashList's default keeps the first visible row in position, which hides new top rows.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onScroll={onScroll}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      nestedScrollEnabled
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter - CELL_GAP / 2 },
  cell: { flexGrow: 1, paddingHorizontal: CELL_GAP / 2, paddingBottom: CELL_GAP },
  header: { gap: CELL_GAP, paddingHorizontal: CELL_GAP / 2, paddingBottom: CELL_GAP },
  footer: { gap: CELL_GAP, paddingHorizontal: CELL_GAP / 2 },
  sectionTitle: { paddingHorizontal: CELL_GAP / 2, paddingVertical: spacing.sm },
  groupedRow: {
    marginHorizontal: CELL_GAP / 2,
    borderWidth: sizes.hairline,
    borderTopWidth: 0,
    overflow: "hidden",
  },
  firstGroupedRow: {
    borderTopWidth: sizes.hairline,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  lastGroupedRow: {
    marginBottom: CELL_GAP,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
});
