import { invalidateOperations } from "@/api/query-client";

export function refreshPostQueries(): Promise<void> {
  return invalidateOperations("listChannels", "listPosts", "getPost", "listReplies");
}

export function refreshChannelQueries(): Promise<void> {
  return invalidateOperations(
    "listChannels",
    "getChannel",
    "listModeratedChannels",
    "listOpenPhotoEvents",
  );
}

export function refreshEventQueries(): Promise<unknown> {
  return Promise.all([
    refreshChannelQueries(),
    invalidateOperations(
      "getPhotoEvent",
      "listEventEntries",
      "listPastPhotoEvents",
      "listEnteredPhotoEvents",
      "listModeratedPhotoEvents",
      "listModeratedEventEntries",
    ),
  ]);
}
