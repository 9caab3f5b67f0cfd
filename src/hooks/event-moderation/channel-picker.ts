import type { ChannelSummary } from "@/api/generated";
import { createRouteRequest } from "@/state/route-request";

export const channelPickerRequest = createRouteRequest<void, ChannelSummary>(
  "/sheets/channel-picker",
);
