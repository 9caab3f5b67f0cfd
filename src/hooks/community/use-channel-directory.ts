import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useState } from "react";

import type { ChannelGroup, ChannelListItem, PhotoEventSummary } from "@/api/generated";
import { listOpenPhotoEventsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { invalidateOperations } from "@/api/query-client";
import { useChannelSearch } from "@/hooks/community/use-channel-search";
import { groupChannels } from "@/utils/community";

type ChannelFilter = "all" | "followed" | ChannelGroup;

type DirectorySection = { id: ChannelGroup | "followed"; channels: ChannelListItem[] };

/** Without a filter, the followed channels leave their groups for a section at the top. */
function buildSections(channels: ChannelListItem[], filter: ChannelFilter): DirectorySection[] {
  const followedChannels = channels.filter((channel) => channel.isFollowed);
  if (filter === "followed") return groupChannels(followedChannels);
  if (filter !== "all") return groupChannels(channels.filter(({ group }) => group === filter));

  const sections = groupChannels(channels.filter((channel) => !channel.isFollowed));
  if (followedChannels.length === 0) return sections;
  return [{ id: "followed", channels: followedChannels }, ...sections];
}

function refreshDirectory(): void {
  void invalidateOperations("listChannels", "listOpenPhotoEvents");
}

type ChannelDirectoryResult = {
  searchText: string | null;
  setSearchText: (value: string | null) => void;
  filters: ChannelFilter[];
  filter: ChannelFilter;
  setFilter: (value: ChannelFilter) => void;
  channelsQuery: UseQueryResult<ChannelListItem[]>;
  sections: DirectorySection[];
  /** Selects the text for empty `sections`. */
  emptyReason: "search" | "followed" | "all";
  events: PhotoEventSummary[];
  showAllChannels: () => void;
  refetchAll: () => Promise<unknown>;
};

export function useChannelDirectory(): ChannelDirectoryResult {
  // `null` while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [filter, setFilter] = useState<ChannelFilter>("all");
  const channelsQuery = useChannelSearch(searchText ?? "");
  const eventsQuery = useQuery(listOpenPhotoEventsOptions());
  // A tab stays mounted, so its counts would otherwise keep the values of the first visit.
  useFocusEffect(refreshDirectory);

  const channels = channelsQuery.data ?? [];
  const filters: ChannelFilter[] = [
    "all",
    "followed",
    ...groupChannels(channels).map((section) => section.id),
  ];
  const isSearching = searchText !== null;
  const filterReason = filter === "followed" ? "followed" : "all";

  return {
    searchText,
    setSearchText,
    filters,
    filter,
    setFilter,
    channelsQuery,
    sections: buildSections(channels, isSearching ? "all" : filter),
    emptyReason: isSearching ? "search" : filterReason,
    events: eventsQuery.data ?? [],
    showAllChannels: () => {
      setSearchText(null);
      setFilter("all");
    },
    refetchAll: () => Promise.all([channelsQuery.refetch(), eventsQuery.refetch()]),
  };
}
