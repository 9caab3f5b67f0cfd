export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Converts `file` to the value that the platform's `FormData.append` accepts. */
export type CreateUploadPart = (file: LocalFile) => Promise<Blob>;
