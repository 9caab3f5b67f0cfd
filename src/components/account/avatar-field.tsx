import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FieldFrame } from "@/components/form/field-frame";
import { Avatar } from "@/components/ui/avatar";
import { TextButton } from "@/components/ui/text-button";
import { spacing } from "@/constants/theme";
import { useAvatarField } from "@/hooks/account/use-avatar-field";

type AvatarFieldProps = { name: string; displayName: string };

export function AvatarField({ name, displayName }: AvatarFieldProps): ReactElement {
  const { t } = useTranslation();
  const { imageUrl, status, error, pickPhoto, retryUpload, removePhoto } = useAvatarField(name);

  return (
    <FieldFrame error={error}>
      <View style={styles.field}>
        <Avatar name={displayName} imageUrl={imageUrl} size={96} />
        <View style={styles.actions}>
          {status === "failed" ? (
            <TextButton label={t("media.field.retry")} icon="refresh" onPress={retryUpload} />
          ) : (
            <TextButton
              label={imageUrl ? t("account.profile.changePhoto") : t("account.profile.addPhoto")}
              icon="camera-outline"
              isLoading={status === "uploading"}
              onPress={pickPhoto}
            />
          )}
          {!!imageUrl && (
            <TextButton label={t("media.field.remove")} color="danger" onPress={removePhoto} />
          )}
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: "center" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.xl,
  },
});
