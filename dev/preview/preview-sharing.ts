import { downloadFile } from "@/api/download";
import type { SharedFile, SharedLink, Sharing } from "@/services/sharing";
import { showToast } from "@/state/toast";

async function shareLink({ url }: SharedLink): Promise<void> {
  showToast(url, "info");
}

async function shareFile({ path, name, mimeType }: SharedFile): Promise<void> {
  const anchor = document.createElement("a");
  anchor.href = URL.createObjectURL(new Blob([await downloadFile(path)], { type: mimeType }));
  anchor.download = name;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

/** Shows a shared link in a toast and saves a shared file as a download. */
export const previewSharing: Sharing = { shareLink, shareFile };
