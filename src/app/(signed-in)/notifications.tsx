export { NotificationInboxScreen as default } from "@/components/notifications/notification-inbox-screen";
