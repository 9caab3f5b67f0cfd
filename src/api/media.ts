import { AxiosError } from "axios";

import { getApiUrl } from "./api-url";
import {
  uploadMedia as sendUpload,
  type MediaSize,
  type UploadedMedia,
  type UploadPurpose,
} from "./generated";

/** An upload may take any time on a slow connection, but not this long without progress. */
const INACTIVITY_TIMEOUT_MS = 45_000;

type UploadOptions = {
  /** The result of the `createUploadPart` service. */
  file: Blob;
  purpose: UploadPurpose;
  /** A retry sends the same `clientId`, so that the file is stored once. */
  clientId: string;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
};

export function buildMediaUrl(mediaId: string, size: MediaSize): string {
  return `${getApiUrl()}/media/${mediaId}/${size}`;
}

// The generated serializer would turn React Native's file object into JSON.
function buildFormData({ file, purpose, clientId }: UploadOptions): FormData {
  const formData = new FormData();
  formData.append("purpose", purpose);
  formData.append("clientId", clientId);
  formData.append("file", file);
  return formData;
}

export async function uploadMedia({
  onProgress,
  signal,
  ...body
}: UploadOptions): Promise<UploadedMedia> {
  const inactivity = new AbortController();
  const abortUpload = () => inactivity.abort();
  let inactivityTimer = setTimeout(abortUpload, INACTIVITY_TIMEOUT_MS);

  try {
    const response = await sendUpload({
      body,
      bodySerializer: () => buildFormData(body),
      // Without it, axios sends a URL-encoded content type, which Android refuses for FormData.
      headers: { "Content-Type": "multipart/form-data" },
      signal: signal ? AbortSignal.any([signal, inactivity.signal]) : inactivity.signal,
      timeout: 0,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(inactivityTimer);
        inactivityTimer = setTimeout(abortUpload, INACTIVITY_TIMEOUT_MS);
        onProgress?.(progress);
      },
    });
    return response.data;
  } catch (error) {
    if (inactivity.signal.aborted) {
      throw new AxiosError(
        `The upload made no progress for ${INACTIVITY_TIMEOUT_MS} ms.`,
        AxiosError.ETIMEDOUT,
      );
    }
    throw error;
  } finally {
    clearTimeout(inactivityTimer);
  }
}
