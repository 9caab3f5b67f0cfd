import { randomUUID } from "expo-crypto";
import { useFormikContext } from "formik";

import type { UploadPurpose } from "@/api/generated";
import { useFormField } from "@/hooks/use-form-field";
import type { LocalFile } from "@/services/upload-part";

import type { FormPhoto } from "./form-photos";
import { usePhotoUpload } from "./use-photo-upload";

type UploadsField = {
  uploads: FormPhoto[];
  error: string | undefined;
  getProgress: (upload: FormPhoto) => number;
  updateUploads: (update: (current: FormPhoto[]) => FormPhoto[]) => void;
  addFiles: (files: LocalFile[]) => void;
  /** Restarts the failed upload with `key`, or all failed uploads without it. */
  retryUploads: (key?: string) => void;
  removeUpload: (key: string) => void;
};

export function createUpload(file: LocalFile, key = randomUUID()): FormPhoto {
  return { key, status: "uploading", file };
}

/** Binds the `FormPhoto[]` field `name`, and uploads the files that are added to it. */
export function useUploadsField(name: string, purpose: UploadPurpose, limit: number): UploadsField {
  const { setFieldValue } = useFormikContext();
  const { value: uploads, error } = useFormField<FormPhoto[]>(name);

  // Uploads finish while a picker or a menu is open, so each change starts from the latest value.
  function updateUploads(update: (current: FormPhoto[]) => FormPhoto[]): void {
    void setFieldValue(name, update);
  }

  function retryUploads(key?: string): void {
    updateUploads((current) =>
      current.map((upload) => {
        const isSelected = key === undefined || upload.key === key;
        return isSelected && upload.status === "failed"
          ? createUpload(upload.file, upload.key)
          : upload;
      }),
    );
  }

  function addFiles(files: LocalFile[]): void {
    const newUploads = files.map((file) => createUpload(file));
    updateUploads((current) => [
      ...current,
      ...newUploads.slice(0, Math.max(0, limit - current.length)),
    ]);
  }

  const getProgress = usePhotoUpload(uploads, purpose, (settledUpload) =>
    updateUploads((current) =>
      current.map((upload) => (upload.key === settledUpload.key ? settledUpload : upload)),
    ),
  );

  return {
    uploads,
    error,
    getProgress,
    updateUploads,
    addFiles,
    retryUploads,
    removeUpload: (key) =>
      updateUploads((current) => current.filter((upload) => upload.key !== key)),
  };
}
