import type { OutboxFiles } from "@/services/outbox-files";

function getStorageKey(fileName: string): string {
  return `outbox-file:${fileName}`;
}

function convertToDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const previewOutboxFiles: OutboxFiles = {
  async saveFile(fileName, uri) {
    const response = await fetch(uri);
    localStorage.setItem(getStorageKey(fileName), await convertToDataUrl(await response.blob()));
  },
  getFileUri: (fileName) => localStorage.getItem(getStorageKey(fileName)) ?? "",
  deleteFile: (fileName) => localStorage.removeItem(getStorageKey(fileName)),
};
