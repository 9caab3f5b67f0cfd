import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ChannelSummary } from "@/api/generated";
import {
  listModeratedChannelsOptions,
  reorderChannelsMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { refreshChannelQueries } from "@/hooks/community/community-cache";
import { MODERATION_QUERY_OPTIONS } from "@/hooks/moderation/moderation-cache";
import { groupChannels, type ChannelSection } from "@/utils/community";

type ManagedChannelsResult = {
  query: UseQueryResult<ChannelSummary[]>;
  sections: ChannelSection<ChannelSummary>[];
  archivedSections: ChannelSection<ChannelSummary>[];
  moveChannel: (
    section: ChannelSection<ChannelSummary>,
    channelId: string,
    targetIndex: number,
  ) => void;
  isMoving: boolean;
};

export function useManagedChannels(): ManagedChannelsResult {
  const query = useQuery({ ...listModeratedChannelsOptions(), ...MODERATION_QUERY_OPTIONS });
  const reorderMutation = useMutation({
    ...reorderChannelsMutation(),
    onSettled: refreshChannelQueries,
  });
  const channels = query.data ?? [];

  const moveChannel = (
    section: ChannelSection<ChannelSummary>,
    channelId: string,
    targetIndex: number,
  ) => {
    const channelIds = section.channels.map(({ id }) => id).filter((id) => id !== channelId);
    channelIds.splice(targetIndex, 0, channelId);
    reorderMutation.mutate({ body: { group: section.id, channelIds } });
  };

  return {
    query,
    sections: groupChannels(channels.filter((channel) => !channel.isArchived)),
    archivedSections: groupChannels(channels.filter((channel) => channel.isArchived)),
    moveChannel,
    isMoving: reorderMutation.isPending,
  };
}
