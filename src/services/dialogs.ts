import type { IconName } from "@/components/ui/icon";

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onSelect(): void;
}

export interface MenuOptions {
  title?: string;
  actions: MenuAction[];
  /** Called when the menu closes without a selection. */
  onCancel?(): void;
}

export interface Dialogs {
  /** Resolves to `true` only when the user taps `confirmLabel`. */
  confirm(options: ConfirmOptions): Promise<boolean>;
  showMenu(options: MenuOptions): void;
}
