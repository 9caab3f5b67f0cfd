export { NewEventScreen as default } from "@/components/event-moderation/event-editor";
