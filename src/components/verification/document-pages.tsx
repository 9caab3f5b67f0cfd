import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/media/photo";
import { AppPressable } from "@/components/ui/app-pressable";
import { Section } from "@/components/ui/section";
import { radii, sizes, spacing } from "@/constants/theme";
import { openPhotoViewer } from "@/hooks/media/photo-requests";
import { useTheme } from "@/hooks/use-theme";

/** A disk cache would keep the documents on the moderator's phone after their deletion. */
const PAGE_OPTIONS = { isPrivate: true, cachePolicy: "memory" } as const;

export function DocumentPages({ pageIds }: { pageIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Section caption={t("verification.documents.title")}>
      <View style={styles.grid}>
        {pageIds.map((pageId, index) => (
          <AppPressable
            key={pageId}
            aria-label={t("verification.review.page", {
              position: index + 1,
              total: pageIds.length,
            })}
            onPress={() =>
              openPhotoViewer({ mediaIds: pageIds, initialIndex: index, ...PAGE_OPTIONS })
            }
            style={styles.cell}
          >
            <Photo
              {...PAGE_OPTIONS}
              mediaId={pageId}
              contentFit="contain"
              style={[styles.page, { borderColor: colors.border }]}
            />
          </AppPressable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "50%", padding: spacing.xs },
  page: { aspectRatio: Math.SQRT1_2, borderRadius: radii.thumbnail, borderWidth: sizes.hairline },
});
