import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { getApiUrl } from "@/api/api-url";
import { refreshAccessToken } from "@/api/token-refresh";
import { onSessionEnd, session$ } from "@/state/session";

import type { SharedFile, SharedLink, Sharing } from "../sharing";

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

async function shareLink({ url, title }: SharedLink): Promise<void> {
  // Android ignores `url` and shares only `message`.
  const content = Platform.OS === "ios" ? { url } : { title, message: url };
  await Share.share(content, { subject: title, dialogTitle: title });
}

function getDirectory(): Directory {
  return new Directory(Paths.cache, "shared-files");
}

/** Downloads natively, because an account's archive can be too large for the JavaScript heap. */
async function shareFile({ path, name, mimeType, onProgress }: SharedFile): Promise<void> {
  // A native download bypasses the API client, which would refresh an expired token.
  await refreshAccessToken();
  const { userId, accessToken } = session$.peek();
  getDirectory().create({ idempotent: true });
  const file = new File(getDirectory(), name.replace(RESERVED_FILE_NAME_CHARACTERS, "-"));
  await File.downloadFileAsync(getApiUrl() + path, file, {
    headers: { Authorization: `Bearer ${accessToken}` },
    idempotent: true,
    onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
  });
  if (session$.userId.peek() === userId)
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

onSessionEnd(() => {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
});

export const nativeSharing: Sharing = { shareLink, shareFile };
