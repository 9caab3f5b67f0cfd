import type { ChannelGroup, ChannelSummary, PostCount } from "@/api/generated";
import { i18n } from "@/i18n";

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
