export { ModerationHubScreen as default } from "@/components/moderation/moderation-hub-screen";
