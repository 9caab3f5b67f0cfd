import { Image, type ImageProps } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { downloadMedia, type MediaSize } from "@/api/generated";
import { buildMediaUrl } from "@/api/media";
import { Illustration, type IllustrationName } from "@/components/illustrations/illustration";
import { Icon } from "@/components/ui/icon";
import { usePhotoSource } from "@/hooks/media/use-photo-source";
import { useIsOnline } from "@/hooks/use-is-online";
import { useTheme } from "@/hooks/use-theme";

const FADE_DURATION_MS = 150;

type RemotePhotoProps = Pick<
  ImageProps,
  "contentFit" | "allowDownscaling" | "cachePolicy" | "onLoad"
> & {
  mediaId: string;
  size?: MediaSize;
  /** Sends the access token, as chat images and verification documents require. */
  isPrivate?: boolean;
};

type PhotoProps = Omit<RemotePhotoProps, "mediaId"> & {
  mediaId: string | null | undefined;
  /** Shown when there is no `mediaId`. */
  illustration?: IllustrationName;
  /** The accessible name. Without it, the photo is decorative. */
  label?: string;
  /** Must give the photo its size, for example by `aspectRatio`. */
  style?: StyleProp<ViewStyle>;
};

export function Photo({
  mediaId,
  illustration = "sun",
  label,
  style,
  ...remoteProps
}: PhotoProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      accessible={!!label}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {mediaId ? (
        <RemotePhoto mediaId={mediaId} {...remoteProps} />
      ) : (
        <Illustration name={illustration} />
      )}
    </View>
  );
}

function RemotePhoto({
  mediaId,
  size = "small",
  isPrivate = false,
  contentFit = "cover",
  allowDownscaling,
  cachePolicy = "memory-disk",
  onLoad,
}: RemotePhotoProps): ReactElement {
  const source = usePhotoSource(mediaId, size, isPrivate);
  const isOnline = useIsOnline();
  // An id instead of a flag, because lists recycle this component.
  const [failedMediaId, setFailedMediaId] = useState<string | null>(null);
  const hasFailed = failedMediaId === mediaId;

  const handleError = () => {
    setFailedMediaId(mediaId);
    if (isPrivate) {
      // The API client refreshes an expired token, which changes `source` and reloads the photo.
      void downloadMedia({ path: { media_id: mediaId, size: "small" }, throwOnError: false });
    }
  };

  return (
    <>
      {hasFailed && <Icon name="image-off-outline" color="borderStrong" size={28} />}
      <Image
        // A failed photo remounts, and so loads again, when the connection returns.
        key={hasFailed && !isOnline ? "offline" : "online"}
        source={source}
        // A list has usually cached the small size, so it shows at once and also offline.
        placeholder={size === "small" || isPrivate ? undefined : buildMediaUrl(mediaId, "small")}
        contentFit={contentFit}
        placeholderContentFit={contentFit}
        allowDownscaling={allowDownscaling}
        cachePolicy={cachePolicy}
        recyclingKey={mediaId}
        transition={FADE_DURATION_MS}
        onError={handleError}
        onLoad={(event) => {
          setFailedMediaId(null);
          onLoad?.(event);
        }}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "box-only",
  },
});
