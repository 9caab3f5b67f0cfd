import { i18n } from "@/i18n";
import type { Services } from "@/services/services";

import { deleteDrafts } from "./message-drafts";
import { WRITE_KINDS } from "./outbox-kinds";
import { deleteOutbox } from "./outbox-store";
import { deletedUserId$ } from "./session";
import { showToast } from "./toast";

/**
 * Deletes the outbox and drafts of a deleted account, which a mere sign-out keeps. Returns a
 * function that stops it.
 */
export function startAccountCleanup(services: Services): () => void {
  return deletedUserId$.onChange(({ value: userId }) => {
    if (!userId) return;
    deleteDrafts(userId);
    for (const entry of deleteOutbox(userId)) {
      WRITE_KINDS.find(({ name }) => name === entry.kindName)?.releaseFiles?.(entry, services);
    }
    showToast(i18n.t("privacy.deletion.done"), "info");
  });
}
