export interface SharedLink {
  url: string;
  title: string;
}

export interface SharedFile {
  /** The API path of the file, such as `/media/<id>/original`. The request carries the access token. */
  path: string;
  /** The file name that the recipient sees, with its extension. */
  name: string;
  mimeType: string;
  /** Receives the number of bytes downloaded so far. */
  onProgress?: (byteCount: number) => void;
}

/** Opens the system's share sheet. Dismissing the sheet is not an error. */
export interface Sharing {
  shareLink(link: SharedLink): Promise<void>;
  /** Rejects if the download fails. */
  shareFile(file: SharedFile): Promise<void>;
}
