export { LogScreen as default } from "@/components/moderation/log-screen";
