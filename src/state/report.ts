import { router } from "expo-router";

export type ReportTarget = {
  targetType: "listing" | "user" | "post" | "message" | "rating" | "event_entry" | "proof";
  targetId: string;
};

export function openReportSheet(target: ReportTarget): void {
  router.push({ pathname: "/sheets/report", params: target });
}
