import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { ConfirmOptions } from "@/services/dialogs";

type DialogProps = ConfirmOptions & {
  children?: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
};

/** A modal frame for services. Screens ask questions through `dialogs.confirm`. */
export function Dialog(props: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <ScrollView
        style={{ backgroundColor: colors.backdrop }}
        contentContainerStyle={styles.backdrop}
      >
        <View role="alertdialog" style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <AppText role="heading" variant="title">
            {props.title}
          </AppText>
          {!!props.message && <AppText color="textSecondary">{props.message}</AppText>}
          {props.children}
          <Button
            label={props.confirmLabel}
            variant={props.isDestructive ? "danger" : "accent"}
            onPress={props.onConfirm}
            style={styles.confirmButton}
          />
          <Button
            label={props.cancelLabel ?? t("common.cancel")}
            variant="ghost"
            isCompact
            onPress={props.onCancel}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.md },
  dialog: {
    width: "100%",
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.tile,
  },
  confirmButton: { marginTop: spacing.sm },
});
