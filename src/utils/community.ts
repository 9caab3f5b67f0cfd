import type { ChannelGroup, ChannelSummary, PostCount, PostSummary } from "@/api/generated";
import { i18n } from "@/i18n";
import { formatRelativeTime } from "@/utils/format-date";
import { joinDetails } from "@/utils/join-text";

export type ChannelSection<Channel> = { id: ChannelGroup; channels: Channel[] };

export function getChannelName(channel: ChannelSummary): string {
  return i18n.language === "en" ? channel.englishName : channel.germanName;
}

export function getChannelDescription(channel: ChannelSummary): string {
  return i18n.language === "en" ? channel.englishDescription : channel.germanDescription;
}

/** Keeps the order of `channels`, both between and within the groups. */
export function groupChannels<Channel extends ChannelSummary>(
  channels: readonly Channel[],
): ChannelSection<Channel>[] {
  const groups = [...new Set(channels.map((channel) => channel.group))];
  return groups.map((id) => ({ id, channels: channels.filter((channel) => channel.group === id) }));
}

/** "12" or "99+" */
export function formatPostCount({ value, isCapped }: PostCount): string {
  return isCapped ? `${value}+` : String(value);
}

/** "3 Antworten" or "99+ Antworten" */
export function formatReplyCount(replyCount: PostCount): string {
  return i18n.t("community.thread.replyCount", {
    count: replyCount.value,
    amount: formatPostCount(replyCount),
  });
}

/** "vor 3 Std." or "gestern · bearbeitet" */
export function formatPostTime({ createdAt, isEdited }: PostSummary, now: Date): string {
  return joinDetails(
    formatRelativeTime(createdAt, now),
    isEdited && i18n.t("community.post.edited"),
  );
}
