import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SnapshotItemDetail } from "@/api/generated";
import { Photo } from "@/components/media/photo";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { radii, spacing } from "@/constants/theme";
import { openPhotoViewer } from "@/hooks/media/photo-requests";
import { formatDateAndTime } from "@/utils/moderation";
import { getUserName } from "@/utils/user-name";

/** A disk cache would keep reported photos on the moderator's phone. */
export const SNAPSHOT_PHOTO_OPTIONS = { isPrivate: true, cachePolicy: "memory" } as const;

type SnapshotItemProps = { item: SnapshotItemDetail; hasTitleLine?: boolean };

export function SnapshotItem({ item, hasTitleLine = false }: SnapshotItemProps): ReactElement {
  const { t } = useTranslation();
  const { author, text, photoIds, writtenAt } = item;
  const authorName = author ? getUserName(author) : t("listings.user.deleted");
  const [title = ""] = hasTitleLine ? text.split("\n") : [];

  return (
    <View style={styles.item}>
      <AppText variant="secondary">{`${authorName} · ${formatDateAndTime(writtenAt)}`}</AppText>
      {!!text && (
        <AppText selectable>
          <AppText variant="bodyStrong">{title}</AppText>
          {text.slice(title.length)}
        </AppText>
      )}
      {photoIds.length > 0 && (
        <View style={styles.grid}>
          {photoIds.map((photoId, index) => (
            <AppPressable
              key={photoId}
              aria-label={t("moderation.review.photo", {
                position: index + 1,
                total: photoIds.length,
              })}
              onPress={() =>
                openPhotoViewer({
                  mediaIds: photoIds,
                  initialIndex: index,
                  ...SNAPSHOT_PHOTO_OPTIONS,
                })
              }
              style={styles.cell}
            >
              <Photo
                {...SNAPSHOT_PHOTO_OPTIONS}
                mediaId={photoId}
                size="small"
                style={styles.photo}
              />
            </AppPressable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs, padding: spacing.rowInset },
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -spacing.xs },
  cell: { width: "50%", padding: spacing.xs },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.thumbnail },
});
