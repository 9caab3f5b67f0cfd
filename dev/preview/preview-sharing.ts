import { getApiUrl } from "@/api/api-url";
import { client } from "@/api/generated/client.gen";
import type { SharedFile, SharedLink, Sharing } from "@/services/sharing";
import { showToast } from "@/state/toast";

async function shareLink({ url }: SharedLink): Promise<void> {
  showToast(url, "info");
}

async function shareFile({ path, name, mimeType, onProgress }: SharedFile): Promise<void> {
  const { data } = await client.instance.get<ArrayBuffer>(getApiUrl() + path, {
    responseType: "arraybuffer",
    timeout: 0,
    onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
  });
  const anchor = document.createElement("a");
  anchor.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  anchor.download = name;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

/** Shows a shared link in a toast and saves a shared file as a download. */
export const previewSharing: Sharing = { shareLink, shareFile };
