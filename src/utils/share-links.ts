import type { Href } from "expo-router";

import type { AnimalProfile } from "@/api/generated";

const SHARE_LINK_PATTERN = /^(https?:\/\/[^/]+)\/share\/([a-z]+)\/([\w-]+)\/?(?:[?#].*)?$/i;

/**
 * Returns the route of a `/share/` link of the server at `apiUrl`, and `null` for any other text.
 * The pedigree of one of `ownAnimals` resolves to its profile, so its code works as a rack label.
 */
export function resolveShareLink(
  text: string,
  apiUrl: string,
  ownAnimals: AnimalProfile[] = [],
): Href | null {
  const [, origin, kind, key] = SHARE_LINK_PATTERN.exec(text.trim()) ?? [];
  if (!key || origin?.toLowerCase() !== apiUrl.toLowerCase()) return null;

  switch (kind) {
    case "listing":
      return { pathname: "/listings/[id]", params: { id: key } };
    case "pedigree": {
      const animal = ownAnimals.find(({ shareToken }) => shareToken === key);
      if (animal) return { pathname: "/animals/[id]", params: { id: animal.id } };
      return { pathname: "/share/pedigree/[token]", params: { token: key } };
    }
    case "proof":
      return { pathname: "/share/proof/[token]", params: { token: key } };
    default:
      return null;
  }
}
