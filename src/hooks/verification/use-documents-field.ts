import { randomUUID } from "expo-crypto";
import { useFormikContext } from "formik";

import type { FormPhoto } from "@/hooks/media/form-photos";
import { usePhotoUpload } from "@/hooks/media/use-photo-upload";
import { useFormField } from "@/hooks/use-form-field";

import { useDocumentPicker, type PickDocuments } from "./use-document-picker";

export function useDocumentsField(name: string, limit: number) {
  const { setFieldValue } = useFormikContext();
  const { value: documents, error } = useFormField<FormPhoto[]>(name);
  const { pickPhotos, pickFiles } = useDocumentPicker();

  // Uploads finish while a picker is open, so each change starts from the latest value.
  const updateDocuments = (update: (current: FormPhoto[]) => FormPhoto[]) =>
    void setFieldValue(name, update);

  const replaceDocument = (replacement: FormPhoto) =>
    updateDocuments((current) =>
      current.map((entry) => (entry.key === replacement.key ? replacement : entry)),
    );

  const getProgress = usePhotoUpload(documents, "verification", replaceDocument);

  const addDocuments = async (pickDocuments: PickDocuments) => {
    const files = await pickDocuments(limit - documents.length);
    const entries = files.map((file): FormPhoto => ({
      key: randomUUID(),
      status: "uploading",
      file,
    }));
    updateDocuments((current) => [...current, ...entries].slice(0, limit));
  };

  return {
    documents,
    error,
    getProgress,
    addPhotos: () => addDocuments(pickPhotos),
    addFiles: () => addDocuments(pickFiles),
    retryUpload: ({ key, file }: FormPhoto) => {
      if (file) replaceDocument({ key, file, status: "uploading" });
    },
    removeDocument: ({ key }: FormPhoto) =>
      updateDocuments((current) => current.filter((entry) => entry.key !== key)),
  };
}
