import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/media/photo";
import { AppPressable } from "@/components/ui/app-pressable";
import { radii, sizes, spacing } from "@/constants/theme";
import { openPhotoViewer } from "@/hooks/media/photo-requests";
import { useTheme } from "@/hooks/use-theme";
import { PHOTO_ASPECT_RATIO } from "@/utils/crop-geometry";

/** A disk cache would keep reported photos and deleted documents on the moderator's phone. */
export const EVIDENCE_PHOTO_OPTIONS = { isPrivate: true, cachePolicy: "memory" } as const;

type EvidenceGridProps = {
  mediaIds: string[];
  /** A page of a document is upright and never cropped. */
  kind: "photo" | "page";
};

export function EvidenceGrid({ mediaIds, kind }: EvidenceGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.grid}>
      {mediaIds.map((mediaId, index) => (
        <AppPressable
          key={mediaId}
          aria-label={t(`moderation.review.${kind}`, {
            position: index + 1,
            total: mediaIds.length,
          })}
          onPress={() =>
            openPhotoViewer({ mediaIds, initialIndex: index, ...EVIDENCE_PHOTO_OPTIONS })
          }
          style={styles.cell}
        >
          <Photo
            {...EVIDENCE_PHOTO_OPTIONS}
            mediaId={mediaId}
            contentFit={kind === "page" ? "contain" : "cover"}
            style={[styles[kind], { borderColor: colors.border }]}
          />
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -spacing.xs },
  cell: { width: "50%", padding: spacing.xs },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.thumbnail },
  page: { aspectRatio: Math.SQRT1_2, borderRadius: radii.thumbnail, borderWidth: sizes.hairline },
});
