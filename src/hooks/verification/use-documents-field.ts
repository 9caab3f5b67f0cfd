import type { FormPhoto } from "@/hooks/media/form-photos";
import { useUploadsField } from "@/hooks/media/use-uploads-field";

import { useDocumentPicker, type PickDocuments } from "./use-document-picker";

type DocumentsFieldResult = {
  documents: FormPhoto[];
  error: string | undefined;
  getProgress: (upload: FormPhoto) => number;
  addPhotos: () => Promise<void>;
  addFiles: () => Promise<void>;
  retryUpload: (key?: string | undefined) => void;
  removeDocument: (key: string) => void;
};

export function useDocumentsField(name: string, limit: number): DocumentsFieldResult {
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
