import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ChannelDetail } from "@/api/generated";
import { ChannelDrawing } from "@/components/community/channel-drawing";
import { Photo } from "@/components/media/photo";
import { EventRow } from "@/components/photo-events/event-row";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Panel } from "@/components/ui/panel";
import { Pill } from "@/components/ui/pill";
import { sizes, spacing } from "@/constants/theme";
import { openPhotoEvent } from "@/hooks/community/community-routes";
import { useFollowToggle } from "@/hooks/community/use-channel";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";
import { getChannelDescription } from "@/utils/community";

/** The cover, description and photo events above a channel's posts. */
export function ChannelIntro({ channel }: { channel: ChannelDetail }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isRow = !useIsNarrowScreen() && !isLargeText;
  const followToggle = useFollowToggle(channel);
  const { cover, photoEvent, isFollowed, isArchived } = channel;

  return (
    <>
      <Panel isPadded={false}>
        {cover ? (
          <View>
            <Photo mediaId={cover.photoId} size="medium" style={styles.cover} />
            <AppPressable onPress={() => openPhotoEvent(cover.eventId)} style={styles.credit}>
              <Pill
                tone="onPhoto"
                icon="trophy"
                label={t("community.channel.credit", { name: cover.user.displayName })}
              />
            </AppPressable>
          </View>
        ) : (
          <ChannelDrawing channel={channel} size={168} style={styles.drawing} />
        )}
        <View style={[styles.details, isRow && styles.row]}>
          <AppText variant="secondary" style={isRow && styles.description}>
            {getChannelDescription(channel)}
          </AppText>
          {!isArchived && (
            <Button
              isCompact
              variant="secondary"
              icon={isFollowed ? "check" : "plus"}
              label={isFollowed ? t("community.channel.following") : t("community.channel.follow")}
              isLoading={followToggle.isPending}
              onPress={() => followToggle.mutate()}
            />
          )}
        </View>
      </Panel>
      {isArchived && (
        <Notice tone="neutral" icon="archive-outline" message={t("errors.channel_archived")} />
      )}
      <ListGroup>
        {photoEvent && !isArchived && (
          <EventRow
            event={photoEvent}
            detail={
              photoEvent.status === "open" ? t("photoEvents.invitation") : t("photoEvents.title")
            }
            onPress={() => openPhotoEvent(photoEvent.id)}
          />
        )}
        {channel.hasPastPhotoEvents && (
          <ListRow
            icon="trophy-outline"
            title={t("photoEvents.past.title")}
            onPress={() =>
              router.navigate({
                pathname: "/community/channels/[id]/past-events",
                params: { id: channel.id },
              })
            }
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2 },
  drawing: { paddingVertical: spacing.sm },
  credit: {
    position: "absolute",
    right: spacing.md,
    bottom: 0,
    maxWidth: "90%",
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
  details: { gap: spacing.md, paddingHorizontal: spacing.rowInset, paddingVertical: spacing.md },
  row: { flexDirection: "row", alignItems: "center" },
  description: { flex: 1 },
});
