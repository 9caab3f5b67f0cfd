import { getApiUrl } from "./api-url";
import { client } from "./generated/client.gen";

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Downloads the API's `path` with the session's access token. */
export async function downloadFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await client.instance.get<ArrayBuffer>(path, {
    // The access token must not be sent to another host.
    allowAbsoluteUrls: false,
    baseURL: getApiUrl(),
    responseType: "arraybuffer",
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}
