import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ReportSummary } from "@/api/generated";
import { Photo } from "@/components/media/photo";
import { EVIDENCE_PHOTO_OPTIONS } from "@/components/moderation/evidence-grid";
import { AppText } from "@/components/ui/app-text";
import { IconDisc } from "@/components/ui/icon-disc";
import { Panel } from "@/components/ui/panel";
import { Pill } from "@/components/ui/pill";
import { radii, spacing } from "@/constants/theme";
import { formatRelativeTime } from "@/utils/format-date";
import { joinLines } from "@/utils/join-lines";
import { joinDetails, joinLabels } from "@/utils/join-text";
import { getReportTone, TARGET_ICONS } from "@/utils/moderation";
import { getUserName } from "@/utils/user-name";

const THUMBNAIL_SIZE = 56;

export function ReportCard({ report }: { report: ReportSummary }): ReactElement {
  const { t } = useTranslation();
  const { target } = report;
  const targetType = report.targetType ?? "web";
  const photoId = target?.photoIds[0];
  const reason = t(`reports.reasons.${report.reason}`);
  const time = formatRelativeTime(report.createdAt);
  const title = joinDetails(
    t(`moderation.targets.${targetType}`),
    target?.author && getUserName(target.author),
  );
  const excerpt = joinLines(target?.text || report.details, " · ");

  return (
    <Panel
      aria-label={joinLabels(reason, title, excerpt, time)}
      onPress={() => router.navigate(`/moderation/reports/${report.id}`)}
      style={styles.card}
    >
      <View style={styles.header}>
        <Pill label={reason} tone={getReportTone(report)} />
        <AppText variant="secondary">{time}</AppText>
      </View>
      <View style={styles.content}>
        {photoId ? (
          <Photo
            {...EVIDENCE_PHOTO_OPTIONS}
            mediaId={photoId}
            size="small"
            style={styles.thumbnail}
          />
        ) : (
          <IconDisc icon={TARGET_ICONS[targetType]} tone="neutral" size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          {!!excerpt && (
            <AppText variant="secondary" numberOfLines={2}>
              {excerpt}
            </AppText>
          )}
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  content: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
  texts: { flex: 1 },
});
