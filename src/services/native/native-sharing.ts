import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { downloadFile } from "@/api/download";

import type { SharedFile, SharedLink, Sharing } from "../sharing";

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

async function shareLink({ url, title }: SharedLink): Promise<void> {
  // Android ignores `url` and shares only `message`.
  const content = Platform.OS === "ios" ? { url } : { title, message: url };
  await Share.share(content, { subject: title, dialogTitle: title });
}

async function shareFile({ path, name, mimeType }: SharedFile): Promise<void> {
  const content = await downloadFile(path);
  const file = new File(Paths.cache, name.replace(RESERVED_FILE_NAME_CHARACTERS, "-"));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export const nativeSharing: Sharing = { shareLink, shareFile };
