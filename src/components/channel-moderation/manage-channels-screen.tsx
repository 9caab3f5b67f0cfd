import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ChannelGroup, ChannelSummary } from "@/api/generated";
import { MovableRow } from "@/components/channel-moderation/movable-row";
import { ChannelGroupSection } from "@/components/community/channel-group-section";
import { ChannelThumbnail } from "@/components/community/channel-thumbnail";
import { GroupChips } from "@/components/community/group-chips";
import { EmptyState } from "@/components/ui/empty-state";
import { FloatingActionButton } from "@/components/ui/floating-action-button";
import { ItemList } from "@/components/ui/item-list";
import { ListRow } from "@/components/ui/list-row";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { spacing } from "@/constants/theme";
import { useManagedChannels } from "@/hooks/channel-moderation/use-managed-channels";
import { getChannelDescription, getChannelName, type ChannelSection } from "@/utils/community";

const MODES = ["edit", "order", "archived"] as const;

export function ManageChannelsScreen(): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>("edit");
  const { query, sections, archivedSections, moveChannel, isMoving } = useManagedChannels();
  const [selectedGroup, setSelectedGroup] = useState<ChannelGroup | "all">("all");
  const groups = ["all" as const, ...sections.map(({ id }) => id)];
  const visibleSections = (mode === "archived" ? archivedSections : sections).filter(
    ({ id }) => selectedGroup === "all" || id === selectedGroup,
  );

  const renderSection = (section: ChannelSection<ChannelSummary>) => (
    <ChannelGroupSection group={section.id}>
      {section.channels.map((channel, index) =>
        mode === "order" ? (
          <MovableRow
            key={channel.id}
            name={getChannelName(channel)}
            canMoveUp={!isMoving && index > 0}
            canMoveDown={!isMoving && index < section.channels.length - 1}
            onMove={(offset) => moveChannel(section, channel.id, index + offset)}
          />
        ) : (
          <ListRow
            key={channel.id}
            leading={<ChannelThumbnail channel={channel} />}
            title={getChannelName(channel)}
            subtitle={getChannelDescription(channel)}
            subtitleLineCount={1}
            onPress={() =>
              router.navigate({ pathname: "/moderation/channels/[id]", params: { id: channel.id } })
            }
          />
        ),
      )}
    </ChannelGroupSection>
  );

  return (
    <Screen>
      <ScreenHeader title={t("communityModeration.channels.title")} />
      <View style={styles.modes}>
        <SegmentedControl
          options={MODES.map((value) => ({
            value,
            label: t(`communityModeration.channels.modes.${value}`),
          }))}
          value={mode}
          onChange={setMode}
        />
      </View>
      <QueryView query={query}>
        {() => (
          <>
            <ItemList
              items={visibleSections}
              header={
                <GroupChips groups={groups} value={selectedGroup} onChange={setSelectedGroup} />
              }
              renderItem={renderSection}
              emptyState={
                <EmptyState
                  illustration="terrarium"
                  title={t("communityModeration.channels.empty.title")}
                  message={t("communityModeration.channels.empty.message")}
                />
              }
              hasFloatingButton
              onRefresh={query.refetch}
            />
            {mode === "edit" && (
              <FloatingActionButton
                label={t("communityModeration.channels.new")}
                onPress={() => router.navigate("/moderation/channels/new")}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
