import type { UploadPurpose } from "@/api/generated";

import type { FormPhoto } from "./form-photos";
import type { CropAspect } from "./photo-requests";
import { usePhotoPicker } from "./use-photo-picker";
import { useUploadsField } from "./use-uploads-field";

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

function reorderPhotos(photos: FormPhoto[], key: string, targetIndex: number): FormPhoto[] {
  const otherPhotos = photos.filter((photo) => photo.key !== key);
  const movedPhotos = photos.filter((photo) => photo.key === key);
  return [...otherPhotos.slice(0, targetIndex), ...movedPhotos, ...otherPhotos.slice(targetIndex)];
}

type PhotosFieldResult = {
  photos: FormPhoto[];
  isFull: boolean;
  error: string | undefined;
  getProgress: (upload: FormPhoto) => number;
  addPhotos: () => Promise<void>;
  retryUploads: () => void;
  removePhoto: (key: string) => void;
  movePhoto: (key: string, targetIndex: number) => void;
};

export function usePhotosField({
  name,
  purpose,
  limit,
  onLimitReached,
}: PhotosFieldOptions): PhotosFieldResult {
  const field = useUploadsField(name, purpose, limit);
  const { pickPhotos } = usePhotoPicker();
  const photos = field.uploads;
  const isFull = photos.length >= limit;

  async function addPhotos(): Promise<void> {
    if (isFull) {
      onLimitReached?.();
      return;
    }
    const files = await pickPhotos({ aspect: CROP_ASPECTS[purpose], limit: limit - photos.length });
    field.addFiles(files);
  }

  return {
    photos,
    isFull,
    error: field.error ?? photos.find((photo) => photo.status === "failed")?.errorMessage,
    getProgress: field.getProgress,
    addPhotos,
    retryUploads: () => field.retryUploads(),
    removePhoto: field.removeUpload,
    movePhoto: (key: string, targetIndex: number) =>
      field.updateUploads((current) => reorderPhotos(current, key, targetIndex)),
  };
}
