import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SnapshotItemDetail } from "@/api/generated";
import { EvidenceGrid } from "@/components/moderation/evidence-grid";
import { AppText } from "@/components/ui/app-text";
import { spacing } from "@/constants/theme";
import { formatDateAndTime } from "@/utils/moderation";
import { getUserName } from "@/utils/user-name";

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
      {photoIds.length > 0 && <EvidenceGrid mediaIds={photoIds} kind="photo" />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, padding: spacing.rowInset },
});
