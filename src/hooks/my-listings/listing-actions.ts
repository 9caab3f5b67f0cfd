import type { ListingAction, ListingDetail } from "@/api/generated";
import type { IconName } from "@/components/ui/icon";

export const ICONS_BY_ACTION = {
  edit: "pencil-outline",
  publish: "send-outline",
  pause: "pause",
  resume: "play-outline",
  reserve: "bookmark-outline",
  unreserve: "bookmark-off-outline",
  boost: "rocket-launch-outline",
  sell: "handshake-outline",
  copy: "content-copy",
  delete: "trash-can-outline",
} as const satisfies Partial<Record<ListingAction, IconName>>;

export type SupportedAction = keyof typeof ICONS_BY_ACTION;
export type ActionableListing = Pick<ListingDetail, "id" | "title" | "ownerDetails">;

/** Returns the actions that the server permits and this version of the app implements. */
export function getSupportedActions({ ownerDetails }: ActionableListing): SupportedAction[] {
  const actions = ownerDetails?.actions ?? [];
  return actions.filter((action): action is SupportedAction => action in ICONS_BY_ACTION);
}
