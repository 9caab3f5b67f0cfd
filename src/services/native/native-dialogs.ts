import { ActionSheetIOS, Alert, Platform } from "react-native";

import { showMenuSheet } from "@/components/ui/menu-sheet";
import { i18n } from "@/i18n";

import type { ConfirmOptions, Dialogs, MenuOptions } from "../dialogs";

function showConfirmAlert(options: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      options.title,
      options.message,
      [
        {
          text: options.cancelLabel ?? i18n.t("common.cancel"),
          style: "cancel",
          onPress: () => resolve(false),
        },
        {
          text: options.confirmLabel,
          style: options.isDestructive ? "destructive" : "default",
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

function showActionSheet({ title, actions, onCancel }: MenuOptions): void {
  ActionSheetIOS.showActionSheetWithOptions(
    {
      title,
      options: [...actions.map((action) => action.label), i18n.t("common.cancel")],
      cancelButtonIndex: actions.length,
      destructiveButtonIndex: actions.flatMap((action, index) =>
        action.isDestructive ? [index] : [],
      ),
    },
    (index) => {
      const action = actions[index];
      if (action) {
        action.onSelect();
      } else {
        onCancel?.();
      }
    },
  );
}

export const nativeDialogs: Dialogs = {
  confirm: showConfirmAlert,
  // Android has no system action sheet.
  showMenu: Platform.OS === "ios" ? showActionSheet : showMenuSheet,
};
