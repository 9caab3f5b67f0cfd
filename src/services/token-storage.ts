/** Holds the serialised credentials of the signed-in user. */
export interface TokenStorage {
  read(): string | null;
  write(value: string): void;
  clear(): void;
}
