export { ChannelPickerSheet as default } from "@/components/event-moderation/channel-picker-sheet";
