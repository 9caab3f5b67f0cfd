import { buildMediaUrl } from "@/api/media";
import { usePhotoPicker } from "@/hooks/media/use-photo-picker";
import { createUpload, useUploadsField } from "@/hooks/media/use-uploads-field";

type AvatarFieldResult = {
  imageUrl: string | null;
  status: "failed" | "uploading" | "uploaded" | undefined;
  error: string | undefined;
  pickPhoto: () => Promise<void>;
  retryUpload: () => void;
  removePhoto: () => void;
};

/** The value of the field `name` is an array of at most one photo. */
export function useAvatarField(name: string): AvatarFieldResult {
  const { uploads, error, updateUploads, retryUploads } = useUploadsField(name, "avatar", 1);
  const { pickPhotos } = usePhotoPicker();
  const [photo] = uploads;
  const storedUrl = photo?.status === "uploaded" ? buildMediaUrl(photo.mediaId, "small") : null;

  return {
    imageUrl: photo?.file?.uri ?? storedUrl,
    status: photo?.status,
    error: photo?.status === "failed" ? photo.errorMessage : error,
    pickPhoto: async () => {
      const [file] = await pickPhotos({ aspect: "square" });
      if (file) updateUploads(() => [createUpload(file)]);
    },
    retryUpload: () => {
      if (photo) retryUploads(photo.key);
    },
    removePhoto: () => updateUploads(() => []),
  };
}
