export { ReportQueueScreen as default } from "@/components/moderation/report-queue-screen";
