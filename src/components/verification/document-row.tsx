import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListRow } from "@/components/ui/list-row";
import { radii } from "@/constants/theme";
import type { FormPhoto } from "@/hooks/media/form-photos";
import { PDF_MIME_TYPE } from "@/hooks/verification/use-document-picker";

const THUMBNAIL_SIZE = 44;

type DocumentRowProps = {
  entry: FormPhoto;
  progress: number;
  onRetry: () => void;
  onRemove: () => void;
};

export function DocumentRow({
  entry,
  progress,
  onRetry,
  onRemove,
}: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const name = entry.file?.name ?? "";

  return (
    <ListRow
      leading={
        entry.file?.mimeType === PDF_MIME_TYPE ? (
          <IconDisc icon="file-pdf-box" size={THUMBNAIL_SIZE} />
        ) : (
          <Image source={entry.file?.uri} cachePolicy="none" style={styles.thumbnail} />
        )
      }
      title={name}
      titleColor={entry.status === "failed" ? "danger" : "text"}
      subtitle={
        entry.status === "failed"
          ? entry.errorMessage
          : t(`verification.documents.${entry.status}`, { percent: Math.round(progress * 100) })
      }
      trailing={
        <View style={styles.actions}>
          {entry.status === "failed" && (
            <IconButton
              icon="refresh"
              label={t("media.field.retry")}
              variant="ghost"
              onPress={onRetry}
            />
          )}
          <IconButton
            icon="close"
            label={t("verification.documents.remove", { name })}
            variant="ghost"
            onPress={onRemove}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
  actions: { flexDirection: "row" },
});
