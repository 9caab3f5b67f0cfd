export { NewChannelScreen as default } from "@/components/channel-moderation/channel-editor";
