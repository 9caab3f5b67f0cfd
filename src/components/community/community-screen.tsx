import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AccountButton } from "@/components/account/account-button";
import { ChannelGroupSection } from "@/components/community/channel-group-section";
import { ChannelRow } from "@/components/community/channel-row";
import { DirectorySkeleton } from "@/components/community/community-skeletons";
import { GroupChips } from "@/components/community/group-chips";
import { PhotoEventCarousel } from "@/components/photo-events/photo-event-carousel";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ItemList } from "@/components/ui/item-list";
import { PageHeader } from "@/components/ui/page-header";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { spacing } from "@/constants/theme";
import { useChannelDirectory } from "@/hooks/community/use-channel-directory";

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  const directory = useChannelDirectory();
  const { searchText, setSearchText, channelsQuery, emptyReason } = directory;
  const isSearching = searchText !== null;

  const header = (
    <>
      <PhotoEventCarousel events={directory.events} />
      <GroupChips
        groups={directory.filters}
        value={directory.filter}
        onChange={directory.setFilter}
      />
    </>
  );

  return (
    <Screen>
      <PageHeader
        title={t("common.tabs.community")}
        actions={
          <>
            <IconButton
              icon={isSearching ? "close" : "magnify"}
              label={isSearching ? t("community.closeSearch") : t("community.search")}
              onPress={() => setSearchText(isSearching ? null : "")}
            />
            <AccountButton />
          </>
        }
      />
      {isSearching && (
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("community.searchPlaceholder")}
          style={styles.search}
        />
      )}
      <ItemList
        // A new list starts at the top.
        key={isSearching ? "search" : "directory"}
        items={directory.sections}
        header={!isSearching && channelsQuery.data && header}
        renderItem={({ id, channels }) => (
          <ChannelGroupSection group={id}>
            {channels.map((channel) => (
              <ChannelRow key={channel.id} channel={channel} />
            ))}
          </ChannelGroupSection>
        )}
        emptyState={
          <QueryView
            query={channelsQuery}
            skeleton={isSearching ? <SkeletonList /> : <DirectorySkeleton />}
          >
            {() => (
              <EmptyState
                isCompact
                illustration="chameleon"
                title={t(`community.empty.${emptyReason}.title`)}
                message={t(`community.empty.${emptyReason}.message`)}
                action={
                  emptyReason === "all"
                    ? undefined
                    : { label: t("community.showAllChannels"), onPress: directory.showAllChannels }
                }
              />
            )}
          </QueryView>
        }
        onRefresh={directory.refetchAll}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
