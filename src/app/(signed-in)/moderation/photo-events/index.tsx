export { ManageEventsScreen as default } from "@/components/event-moderation/manage-events-screen";
