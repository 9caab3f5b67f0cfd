import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ChannelSummary } from "@/api/generated";
import { ChannelDrawing } from "@/components/community/channel-drawing";
import { Photo } from "@/components/media/photo";
import { radii } from "@/constants/theme";

const THUMBNAIL_SIZE = 48;

type ChannelThumbnailProps = { channel: ChannelSummary; photoId?: string | null };

export function ChannelThumbnail({ channel, photoId }: ChannelThumbnailProps): ReactElement {
  if (photoId) return <Photo mediaId={photoId} style={styles.thumbnail} />;
  return <ChannelDrawing channel={channel} size={THUMBNAIL_SIZE} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
});
