import { randomUUID } from "expo-crypto";
import { useFormikContext } from "formik";

import type { UploadPurpose } from "@/api/generated";
import { useFormField } from "@/hooks/use-form-field";

import type { FormPhoto } from "./form-photos";
import type { CropAspect } from "./photo-requests";
import { usePhotoPicker } from "./use-photo-picker";
import { usePhotoUpload } from "./use-photo-upload";

/** Verification documents are never cropped, so they do not use this field. */
type PhotoPurpose = Exclude<UploadPurpose, "verification">;

export type PhotosFieldOptions = {
  name: string;
  purpose: PhotoPurpose;
  limit: number;
  /** Called instead of the picker when the field is full. Without it, the add button is hidden. */
  onLimitReached?: () => void;
};

const CROP_ASPECTS: Record<PhotoPurpose, CropAspect> = {
  listing: "fixed",
  animal: "fixed",
  event: "fixed",
  post: "optional",
  message: "optional",
  avatar: "square",
};

function restartFailedUpload(photo: FormPhoto): FormPhoto {
  return photo.status === "failed"
    ? { key: photo.key, file: photo.file, status: "uploading" }
    : photo;
}

function reorderPhotos(photos: FormPhoto[], key: string, targetIndex: number): FormPhoto[] {
  const otherPhotos = photos.filter((photo) => photo.key !== key);
  const movedPhotos = photos.filter((photo) => photo.key === key);
  return [...otherPhotos.slice(0, targetIndex), ...movedPhotos, ...otherPhotos.slice(targetIndex)];
}

export function usePhotosField({ name, purpose, limit, onLimitReached }: PhotosFieldOptions) {
  const { setFieldValue } = useFormikContext();
  const { value: photos, error } = useFormField<FormPhoto[]>(name);
  const { pickPhotos } = usePhotoPicker();
  const isFull = photos.length >= limit;

  // Uploads finish while the picker or a menu is open, so each change starts from the latest value.
  const updatePhotos = (update: (current: FormPhoto[]) => FormPhoto[]) =>
    void setFieldValue(name, update);

  const getProgress = usePhotoUpload(photos, purpose, (settledPhoto) =>
    updatePhotos((current) =>
      current.map((photo) => (photo.key === settledPhoto.key ? settledPhoto : photo)),
    ),
  );

  const addPhotos = async () => {
    if (isFull) {
      onLimitReached?.();
      return;
    }
    const files = await pickPhotos({ aspect: CROP_ASPECTS[purpose], limit: limit - photos.length });
    const addedPhotos = files.map((file): FormPhoto => ({
      key: randomUUID(),
      status: "uploading",
      file,
    }));
    updatePhotos((current) => [...current, ...addedPhotos]);
  };

  return {
    photos,
    isFull,
    error: error ?? photos.find((photo) => photo.status === "failed")?.errorMessage,
    getProgress,
    addPhotos,
    retryUploads: () => updatePhotos((current) => current.map(restartFailedUpload)),
    removePhoto: (key: string) =>
      updatePhotos((current) => current.filter((photo) => photo.key !== key)),
    movePhoto: (key: string, targetIndex: number) =>
      updatePhotos((current) => reorderPhotos(current, key, targetIndex)),
  };
}
