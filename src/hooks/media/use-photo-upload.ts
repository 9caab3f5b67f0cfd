import { useEffect, useEffectEvent, useState } from "react";

import { getErrorMessage } from "@/api/errors";
import type { UploadPurpose } from "@/api/generated";
import { uploadMedia } from "@/api/media";
import { useServices } from "@/services/services-context";

import type { FormPhoto } from "./form-photos";

/**
 * Uploads the waiting `photos` one at a time and passes each outcome to `onSettled`. Removing a
 * photo or unmounting aborts its upload. Returns a function that gives a photo's progress.
 */
export function usePhotoUpload(
  photos: FormPhoto[],
  purpose: UploadPurpose,
  onSettled: (photo: FormPhoto) => void,
): (photo: FormPhoto) => number {
  const { createUploadPart } = useServices();
  const [upload, setUpload] = useState<{ photo: FormPhoto; progress: number } | null>(null);
  const activePhoto = photos.find((photo) => photo.status === "uploading");
  const settleUpload = useEffectEvent(onSettled);

  useEffect(() => {
    if (!activePhoto) return;
    const { key, file } = activePhoto;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number) => setUpload({ photo: activePhoto, progress });

    void createUploadPart(file)
      .then((part) => uploadMedia({ file: part, purpose, clientId: key, onProgress, signal }))
      .then(
        (media): FormPhoto => ({ key, file, status: "uploaded", mediaId: media.id }),
        (error): FormPhoto => ({
          key,
          file,
          status: "failed",
          errorMessage: getErrorMessage(error),
        }),
      )
      .then((photo) => {
        if (!signal.aborted) settleUpload(photo);
      });
    return () => controller.abort();
  }, [activePhoto, purpose, createUploadPart]);

  return (photo) => (upload?.photo === photo ? upload.progress : 0);
}
