/** Keeps the files of unsent writes where the system does not purge them. */
export interface OutboxFiles {
  /** Stores a copy of the file at `uri` under `fileName`. */
  saveFile(fileName: string, uri: string): Promise<void>;
  /** The result must not be stored: on iOS, the app's directory changes with an update. */
  getFileUri(fileName: string): string;
  deleteFile(fileName: string): void;
}
