import type { Href } from "expo-router";

const SHARE_LINK_PATTERN = /^(https?:\/\/[^/]+)\/share\/([a-z]+)\/([\w-]+)\/?(?:[?#].*)?$/i;

/** Returns the route of a `/share/` link of the server at `apiUrl`, and `null` for any other text. */
export function resolveShareLink(text: string, apiUrl: string): Href | null {
  const [, origin, kind, key] = SHARE_LINK_PATTERN.exec(text.trim()) ?? [];
  if (!key || origin?.toLowerCase() !== apiUrl.toLowerCase()) return null;

  switch (kind) {
    case "listing":
      return { pathname: "/listings/[id]", params: { id: key } };
    case "pedigree":
      return { pathname: "/share/pedigree/[token]", params: { token: key } };
    case "proof":
      return { pathname: "/share/proof/[token]", params: { token: key } };
    default:
      return null;
  }
}
