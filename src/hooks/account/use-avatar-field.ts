import { randomUUID } from "expo-crypto";

import { buildMediaUrl } from "@/api/media";
import type { FormPhoto } from "@/hooks/media/form-photos";
import { usePhotoPicker } from "@/hooks/media/use-photo-picker";
import { usePhotoUpload } from "@/hooks/media/use-photo-upload";
import { useFormField } from "@/hooks/use-form-field";

/** The value of the field `name` is an array of at most one photo. */
export function useAvatarField(name: string) {
  const { value: photos, error, setValue } = useFormField<FormPhoto[]>(name);
  const { pickPhotos } = usePhotoPicker();
  usePhotoUpload(photos, "avatar", (settledPhoto) => setValue([settledPhoto]));
  const [photo] = photos;
  const storedUrl = photo?.status === "uploaded" ? buildMediaUrl(photo.mediaId, "small") : null;

  return {
    imageUrl: photo?.file?.uri ?? storedUrl,
    status: photo?.status,
    error: photo?.status === "failed" ? photo.errorMessage : error,
    pickPhoto: async () => {
      const [file] = await pickPhotos({ aspect: "square" });
      if (file) setValue([{ key: randomUUID(), status: "uploading", file }]);
    },
    retryUpload: () => {
      if (photo?.file) setValue([{ key: photo.key, status: "uploading", file: photo.file }]);
    },
    removePhoto: () => setValue([]),
  };
}
