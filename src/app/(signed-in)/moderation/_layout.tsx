export { ModerationStack as default } from "@/components/moderation/moderation-stack";
