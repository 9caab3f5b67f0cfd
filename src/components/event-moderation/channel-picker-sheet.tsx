import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ChannelThumbnail } from "@/components/community/channel-thumbnail";
import { EmptyState } from "@/components/ui/empty-state";
import { ItemList } from "@/components/ui/item-list";
import { ListRow } from "@/components/ui/list-row";
import { QueryView } from "@/components/ui/query-view";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { spacing } from "@/constants/theme";
import { useChannelSearch } from "@/hooks/community/use-channel-search";
import { channelPickerRequest } from "@/hooks/event-moderation/channel-picker";
import { getChannelName } from "@/utils/community";

export function ChannelPickerSheet(): ReactElement {
  const { t } = useTranslation();
  const request = channelPickerRequest.useRequest();
  const [searchText, setSearchText] = useState("");
  const query = useChannelSearch(searchText);

  return (
    <Sheet title={t("communityModeration.events.pickChannel")} isScrollable={false}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("community.searchPlaceholder")}
        style={styles.search}
      />
      <QueryView query={query}>
        {(channels) => (
          <ItemList
            items={channels}
            isGrouped
            getSectionTitle={({ group }) => t(`community.groups.${group}`)}
            renderItem={(channel) => (
              <ListRow
                leading={<ChannelThumbnail channel={channel} photoId={channel.coverPhotoId} />}
                title={getChannelName(channel)}
                onPress={() => request?.complete(channel)}
              />
            )}
            emptyState={
              <EmptyState
                isCompact
                illustration="chameleon"
                title={t("community.empty.search.title")}
                message={t("community.empty.search.message")}
              />
            }
          />
        )}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
