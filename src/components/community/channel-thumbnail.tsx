import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ChannelSummary } from "@/api/generated";
import { Illustration } from "@/components/illustrations/illustration";
import { Photo } from "@/components/media/photo";
import { radii } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const THUMBNAIL_SIZE = 48;
// Neighbouring channels often share an illustration, so the background varies.
const BACKGROUND_COLORS = [
  "accentBackground",
  "successBackground",
  "infoBackground",
  "surfaceMuted",
] as const;

type ChannelThumbnailProps = { channel: ChannelSummary; photoId?: string | null };

export function ChannelThumbnail({ channel, photoId }: ChannelThumbnailProps): ReactElement {
  const { colors } = useTheme();
  if (photoId) return <Photo mediaId={photoId} style={styles.thumbnail} />;

  const colorName = BACKGROUND_COLORS[channel.sort % BACKGROUND_COLORS.length] ?? "surfaceMuted";
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors[colorName] }]}>
      <Illustration name={channel.illustration} size={THUMBNAIL_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    justifyContent: "center",
    borderRadius: radii.thumbnail,
  },
});
