import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Pill } from "@/components/ui/pill";
import { ProgressBar } from "@/components/ui/progress-bar";
import { radii, spacing } from "@/constants/theme";
import type { FormPhoto } from "@/hooks/media/form-photos";
import { useTheme } from "@/hooks/use-theme";
import type { MenuAction } from "@/services/dialogs";
import { useServices } from "@/services/services-context";
import { PHOTO_ASPECT_RATIO } from "@/utils/crop-geometry";
import { joinLabels } from "@/utils/join-text";

import { Photo } from "./photo";

type PhotoThumbnailProps = {
  photo: FormPhoto;
  index: number;
  photoCount: number;
  /** Whether the field's first photo is a cover. */
  hasCover: boolean;
  progress: number;
  onMove: (targetIndex: number) => void;
  onRetry: () => void;
  onRemove: () => void;
};

export function PhotoThumbnail({
  photo,
  index,
  photoCount,
  hasCover,
  progress,
  onMove,
  onRetry,
  onRemove,
}: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { dialogs } = useServices();
  const position = index + 1;
  const isCover = hasCover && index === 0;
  const title = t("media.photoPosition", { position, total: photoCount });
  const labelParts = [
    title,
    isCover && t("media.field.cover"),
    photo.status !== "uploaded" && t(`media.field.${photo.status}`),
  ];

  const showMenu = () => {
    const actions: (MenuAction | false)[] = [
      hasCover &&
        index > 0 && {
          label: t("media.field.makeCover"),
          icon: "star-outline",
          onSelect: () => onMove(0),
        },
      index > 0 && {
        label: t("media.field.moveEarlier"),
        icon: "arrow-left",
        onSelect: () => onMove(index - 1),
      },
      position < photoCount && {
        label: t("media.field.moveLater"),
        icon: "arrow-right",
        onSelect: () => onMove(index + 1),
      },
      {
        label: t("media.field.remove"),
        icon: "trash-can-outline",
        isDestructive: true,
        onSelect: onRemove,
      },
    ];
    dialogs.showMenu({ title, actions: actions.filter((action) => action !== false) });
  };

  return (
    <View>
      <AppPressable
        aria-label={joinLabels(...labelParts)}
        onPress={photo.status === "failed" ? onRetry : showMenu}
        style={[styles.thumbnail, { backgroundColor: colors.surfaceMuted }]}
      >
        {photo.file && <Image source={photo.file.uri} style={styles.image} />}
        {photo.status === "uploaded" && !photo.file && (
          <Photo mediaId={photo.mediaId} style={styles.image} />
        )}
        {photo.status === "uploading" && (
          <View
            style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.backdrop }]}
          >
            <ActivityIndicator aria-hidden color={colors.onPhoto} style={StyleSheet.absoluteFill} />
            <ProgressBar
              progress={progress}
              label={t("media.field.uploading")}
              style={{ backgroundColor: colors.scrim }}
            />
          </View>
        )}
        {photo.status === "failed" && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.overlay,
              styles.failed,
              { backgroundColor: colors.scrim, borderColor: colors.danger },
            ]}
          >
            <Icon name="refresh" color="onPhoto" />
            <AppText variant="badge" color="onPhoto" numberOfLines={1} adjustsFontSizeToFit>
              {t("media.field.retry")}
            </AppText>
          </View>
        )}
        {photo.status === "uploaded" && isCover && (
          <Pill tone="accentSolid" label={t("media.field.cover")} style={styles.cover} />
        )}
      </AppPressable>
      <IconButton
        variant="onPhoto"
        icon="close"
        label={t("media.field.removeAtPosition", { position })}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.thumbnail, overflow: "hidden" },
  image: { flex: 1, pointerEvents: "none" },
  overlay: { justifyContent: "flex-end", padding: spacing.sm },
  failed: { borderWidth: 2, borderRadius: radii.thumbnail },
  cover: { position: "absolute", left: spacing.xs, right: spacing.xs, bottom: spacing.xs },
  // The uneven padding moves the disc into the corner and keeps the whole touch target.
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    paddingTop: spacing.xs,
    paddingRight: spacing.xs,
    paddingBottom: 14,
    paddingLeft: 14,
  },
});
