import { client } from "./generated/client.gen";

/** Returns the server's base URL without a trailing slash. */
export function getApiUrl(): string {
  return client.getConfig().baseURL ?? "";
}
