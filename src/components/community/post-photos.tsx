import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/media/photo";
import { AppPressable } from "@/components/ui/app-pressable";
import { radii, spacing } from "@/constants/theme";
import { openPhotoViewer } from "@/hooks/media/photo-requests";
import { PHOTO_ASPECT_RATIO } from "@/utils/crop-geometry";

/** Two photos a row. With an odd count, the first photo has a row of its own. */
function splitIntoRows(photoIds: string[]): string[][] {
  const firstRowLength = photoIds.length % 2 === 1 ? 1 : 2;
  return [photoIds.slice(0, firstRowLength), photoIds.slice(firstRowLength)].filter(
    (row) => row.length > 0,
  );
}

export function PostPhotos({ photoIds }: { photoIds: string[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.grid}>
      {splitIntoRows(photoIds).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((photoId, columnIndex) => {
            const index = photoIds.indexOf(photoId);
            return (
              <AppPressable
                key={columnIndex}
                aria-label={t("community.post.photo", {
                  number: index + 1,
                  total: photoIds.length,
                })}
                onPress={() => openPhotoViewer({ mediaIds: photoIds, initialIndex: index })}
                style={styles.cell}
              >
                <Photo
                  mediaId={photoId}
                  size={row.length === 1 ? "medium" : "small"}
                  style={styles.photo}
                />
              </AppPressable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    gap: spacing.xs,
    marginTop: spacing.xs,
    borderRadius: radii.thumbnail,
    overflow: "hidden",
  },
  row: { flexDirection: "row", gap: spacing.xs },
  cell: { flex: 1 },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO },
});
