import { useUploadsField } from "@/hooks/media/use-uploads-field";

import { useDocumentPicker, type PickDocuments } from "./use-document-picker";

export function useDocumentsField(name: string, limit: number) {
  const { uploads, error, getProgress, addFiles, retryUploads, removeUpload } = useUploadsField(
    name,
    "verification",
    limit,
  );
  const { pickPhotos, pickFiles } = useDocumentPicker();

  async function addDocuments(pickDocuments: PickDocuments): Promise<void> {
    addFiles(await pickDocuments(limit - uploads.length));
  }

  return {
    documents: uploads,
    error,
    getProgress,
    addPhotos: () => addDocuments(pickPhotos),
    addFiles: () => addDocuments(pickFiles),
    retryUpload: retryUploads,
    removeDocument: removeUpload,
  };
}
