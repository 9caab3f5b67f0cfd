export { EnteredEventsScreen as default } from "@/components/photo-events/entered-events-screen";
