import { router } from "expo-router";

export function openChannel(id: string): void {
  router.navigate({ pathname: "/community/channels/[id]", params: { id } });
}

/** With `focus`, the keyboard opens for a reply. */
export function openThread(id: string, focus?: "composer"): void {
  router.navigate({ pathname: "/community/posts/[id]", params: { id, focus } });
}

export function openPhotoEvent(id: string): void {
  router.navigate({ pathname: "/community/events/[id]", params: { id } });
}

export function openUserPage(id: string): void {
  router.navigate({ pathname: "/users/[id]", params: { id } });
}
