import type {
  LogEntryDetail,
  ModerationAction,
  ReportAttributes,
  ReportReason,
  ReportTargetType,
} from "@/api/generated";
import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/theme";
import { i18n } from "@/i18n";

import { formatCalendarDate, formatTime } from "./format-date";

export const ACTION_STYLES: Record<ModerationAction, { icon: IconName; tone: Tone }> = {
  dismiss_report: { icon: "flag-off-outline", tone: "neutral" },
  close_report: { icon: "check", tone: "neutral" },
  remove_listing: { icon: "tag-remove-outline", tone: "danger" },
  remove_post: { icon: "comment-remove-outline", tone: "danger" },
  remove_message: { icon: "chat-remove-outline", tone: "danger" },
  remove_rating: { icon: "star-remove-outline", tone: "danger" },
  remove_event_entry: { icon: "image-remove-outline", tone: "danger" },
  revoke_proof: { icon: "file-cancel-outline", tone: "danger" },
  suspend_user: { icon: "account-lock-outline", tone: "danger" },
  withdraw_badge: { icon: "alert-decagram-outline", tone: "danger" },
  approve_verification: { icon: "check-decagram-outline", tone: "success" },
  reject_verification: { icon: "alert-decagram-outline", tone: "neutral" },
  create_channel: { icon: "forum-plus-outline", tone: "info" },
  update_channel: { icon: "forum-outline", tone: "info" },
  archive_channel: { icon: "archive-outline", tone: "info" },
  unarchive_channel: { icon: "archive-arrow-up-outline", tone: "info" },
  reorder_channels: { icon: "sort", tone: "info" },
  create_photo_event: { icon: "camera-plus-outline", tone: "info" },
  update_photo_event: { icon: "camera-outline", tone: "info" },
  delete_photo_event: { icon: "camera-off-outline", tone: "info" },
  pick_winner: { icon: "trophy-outline", tone: "accent" },
  create_expo: { icon: "calendar-plus", tone: "info" },
  update_expo: { icon: "calendar-edit", tone: "info" },
  delete_expo: { icon: "calendar-remove", tone: "info" },
  create_species: { icon: "book-plus-outline", tone: "info" },
  update_species: { icon: "book-edit-outline", tone: "info" },
  resolve_species_request: { icon: "link-variant", tone: "info" },
  dismiss_species_request: { icon: "link-variant-off", tone: "neutral" },
};

export const TARGET_ICONS: Record<ReportTargetType | "web", IconName> = {
  listing: "tag-outline",
  user: "account-outline",
  post: "comment-text-outline",
  message: "chat-outline",
  rating: "star-outline",
  event_entry: "image-outline",
  proof: "file-certificate-outline",
  web: "web",
};

const URGENT_REASONS: ReportReason[] = ["child_safety", "animal_welfare"];

export function getReportTone({
  status,
  reason,
}: ReportAttributes): "neutral" | "danger" | "accent" {
  if (status === "resolved") return "neutral";
  return URGENT_REASONS.includes(reason) ? "danger" : "accent";
}

/** A dismissal resolves a report without a measure. */
export function isDismissal(action: ModerationAction): action is "dismiss_report" | "close_report" {
  return action === "dismiss_report" || action === "close_report";
}

/** Returns the text that a decision's reason field starts with. */
export function getReasonTemplate(action: ModerationAction, reportReason: ReportReason): string {
  const key = isDismissal(action) ? action : reportReason;
  return key === "other" ? "" : i18n.t(`moderation.decision.reasonTemplates.${key}`);
}

export function getTargetLabel({ action, targetLabel }: LogEntryDetail): string {
  return action === "reorder_channels"
    ? i18n.t(`community.groups.${targetLabel}`, { defaultValue: targetLabel })
    : targetLabel;
}

export function formatDateAndTime(instant: string): string {
  return `${formatCalendarDate(instant)}, ${formatTime(instant)}`;
}

const DECISIONS = [
  "dismiss_report",
  "close_report",
  "remove_listing",
  "remove_post",
  "remove_message",
  "remove_rating",
  "remove_event_entry",
  "revoke_proof",
  "suspend_user",
  "withdraw_badge",
] as const satisfies ModerationAction[];

/** A decision is an action that resolves a report. */
export function isDecision(action: ModerationAction): action is (typeof DECISIONS)[number] {
  return DECISIONS.some((decision) => decision === action);
}
