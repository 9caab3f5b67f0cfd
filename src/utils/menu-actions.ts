import { i18n } from "@/i18n";
import type { MenuAction } from "@/services/dialogs";

export function createEditAction(onSelect: () => void): MenuAction {
  return { label: i18n.t("common.edit"), icon: "pencil-outline", onSelect };
}

export function createDeleteAction(onSelect: () => void): MenuAction {
  return {
    label: i18n.t("common.delete"),
    icon: "trash-can-outline",
    isDestructive: true,
    onSelect,
  };
}
