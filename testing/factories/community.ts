import type { ChannelDetail, ChannelListItem, PhotoEventDetail, PostDetail } from "@/api/generated";

import { createUserSummary } from "./account";

type Channel = ChannelListItem & ChannelDetail;

export function createChannel(overrides: Partial<Channel> = {}): Channel {
  return {
    id: "channel-1",
    key: "ball-pythons",
    group: "snakes",
    germanName: "Königspythons",
    englishName: "Ball pythons",
    germanDescription: "Haltung und Morphe.",
    englishDescription: "Husbandry and morphs.",
    illustration: "snake",
    sort: 0,
    isArchived: false,
    isFollowed: false,
    coverPhotoId: null,
    cover: null,
    photoEvent: null,
    hasPastPhotoEvents: false,
    latestPostExcerpt: null,
    newPostCount: { value: 0, isCapped: false },
    ...overrides,
  };
}

export function createPost(overrides: Partial<PostDetail> = {}): PostDetail {
  const channel = createChannel();
  return {
    id: "post-1",
    channel,
    channelId: channel.id,
    parentId: null,
    createdAt: "2027-01-05T10:00:00.123456Z",
    status: "published",
    author: createUserSummary(),
    text: "Futterpause seit Oktober, normal?",
    photoIds: [],
    isEdited: false,
    quote: null,
    replyCount: { value: 0, isCapped: false },
    actions: ["report"],
    canReply: true,
    ...overrides,
  };
}

export function createPhotoEvent(overrides: Partial<PhotoEventDetail> = {}): PhotoEventDetail {
  return {
    id: "event-1",
    channel: createChannel(),
    theme: "Muster und Morphen",
    description: "",
    endsAt: "2027-01-13T23:00:00Z",
    lastDay: "2027-01-13",
    status: "judging",
    entryCount: 0,
    photoId: null,
    winningEntry: null,
    ownEntry: null,
    canSubmit: false,
    ...overrides,
  };
}
