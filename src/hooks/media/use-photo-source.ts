import { useValue } from "@legendapp/state/react";
import type { ImageSource } from "expo-image";

import type { MediaSize } from "@/api/generated";
import { buildMediaUrl } from "@/api/media";
import { session$ } from "@/state/session";

export function usePhotoSource(mediaId: string, size: MediaSize, isPrivate: boolean): ImageSource {
  const userId = useValue(() => (isPrivate ? session$.userId.get() : null));
  const accessToken = useValue(() => (isPrivate ? session$.accessToken.get() : null));
  const uri = buildMediaUrl(mediaId, size);
  if (!accessToken) return { uri };

  // The cache key outlives a token refresh, and no other account on this phone can match it.
  return {
    uri,
    headers: { Authorization: `Bearer ${accessToken}` },
    cacheKey: `${userId}/${mediaId}/${size}`,
  };
}
