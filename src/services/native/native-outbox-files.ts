import { Directory, File, Paths } from "expo-file-system";

import type { OutboxFiles } from "../outbox-files";

function getDirectory(): Directory {
  return new Directory(Paths.document, "outbox");
}

export const nativeOutboxFiles: OutboxFiles = {
  async saveFile(fileName, uri) {
    getDirectory().create({ idempotent: true });
    await new File(uri).copy(new File(getDirectory(), fileName));
  },
  getFileUri: (fileName) => new File(getDirectory(), fileName).uri,
  deleteFile(fileName) {
    const file = new File(getDirectory(), fileName);
    if (file.exists) file.delete();
  },
};
