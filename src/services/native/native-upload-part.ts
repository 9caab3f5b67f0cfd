import type { LocalFile } from "../upload-part";

/** React Native's `FormData` streams a `{uri, name, type}` object, which the DOM types omit. */
export async function createNativeUploadPart({ uri, name, mimeType }: LocalFile): Promise<Blob> {
  return { uri, name, type: mimeType } as unknown as Blob;
}
