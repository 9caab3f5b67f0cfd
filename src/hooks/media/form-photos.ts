import Joi from "joi";

import type { LocalFile } from "@/services/upload-part";

/** An element of a `PhotosField` value. The `key` of a new photo is its upload's `clientId`. */
export type FormPhoto =
  | { key: string; status: "uploading"; file: LocalFile }
  | { key: string; status: "failed"; file: LocalFile; errorMessage: string }
  | { key: string; status: "uploaded"; file?: LocalFile; mediaId: string };

/** Refuses unfinished uploads. It sets no maximum, because photos over a tier's limit may stay. */
export const photosSchema = Joi.array().custom((photos: FormPhoto[], helpers) => {
  if (photos.some((photo) => photo.status === "failed")) {
    return helpers.message({ custom: "media.field.uploadsFailed" });
  }
  if (photos.some((photo) => photo.status === "uploading")) {
    return helpers.message({ custom: "media.field.uploadsRunning" });
  }
  return photos;
});

export function convertToFormPhotos(mediaIds: readonly string[]): FormPhoto[] {
  return mediaIds.map((mediaId) => ({ key: mediaId, status: "uploaded", mediaId }));
}

/** Omits unfinished uploads, so validate `photos` with `photosSchema` first. */
export function convertToMediaIds(photos: readonly FormPhoto[]): string[] {
  return photos.flatMap((photo) => (photo.status === "uploaded" ? [photo.mediaId] : []));
}
