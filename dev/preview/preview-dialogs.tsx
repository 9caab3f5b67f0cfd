import { Dialog } from "@/components/ui/dialog";
import { showMenuSheet } from "@/components/ui/menu-sheet";
import type { ConfirmOptions, Dialogs } from "@/services/dialogs";
import { createRoot } from "react-dom/client";

function showConfirmDialog(options: ConfirmOptions): Promise<boolean> {
  const root = createRoot(document.createElement("div"));
  return new Promise<boolean>((resolve) => {
    root.render(
      <Dialog {...options} onConfirm={() => resolve(true)} onCancel={() => resolve(false)} />,
    );
  }).finally(() => root.unmount());
}

export const previewDialogs: Dialogs = { confirm: showConfirmDialog, showMenu: showMenuSheet };
