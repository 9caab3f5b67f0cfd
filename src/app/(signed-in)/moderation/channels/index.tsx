export { ManageChannelsScreen as default } from "@/components/channel-moderation/manage-channels-screen";
