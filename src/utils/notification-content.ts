import type { NotificationItem } from "@/api/generated";
import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/theme";
import { i18n } from "@/i18n";
import { formatDayAndMonth } from "@/utils/format-date";

interface NotificationContent {
  title: string;
  body: string;
  icon: IconName;
  tone: Tone;
}

/** Returns what the inbox and the push message show of a notification. */
export function getNotificationContent({
  payload,
  actor,
  excerpt,
}: NotificationItem): NotificationContent {
  const t = i18n.getFixedT(null, null, "notifications.types");
  const name = actor?.displayName ?? t("unknownActor");

  switch (payload.type) {
    case "chat":
      return {
        title: t("chat.title", { name }),
        body: excerpt || t("photo"),
        icon: "chat",
        tone: "info",
      };
    case "rating_request":
      return {
        title: t("ratingRequest.title", { name }),
        body: t("ratingRequest.body", { title: excerpt }),
        icon: "star-outline",
        tone: "accent",
      };
    case "rating_received":
      return {
        title: t("ratingReceived.title", { name }),
        body: t("ratingReceived.body", { count: payload.stars, title: excerpt }),
        icon: "star",
        tone: "accent",
      };
    case "transfer_offer":
      return {
        title: t("transferOffer.title", { name }),
        body: t("transferOffer.body", { animal: excerpt }),
        icon: "swap-horizontal",
        tone: "accent",
      };
    case "transfer_answer":
      return {
        title: t(`transferAnswer.${payload.status}.title`, { name }),
        body: t(`transferAnswer.${payload.status}.body`, { animal: excerpt }),
        icon: "swap-horizontal",
        tone: payload.status === "accepted" ? "success" : "neutral",
      };
    case "proof_update":
      return {
        title: t(`proofUpdate.${payload.status}`),
        body: excerpt,
        icon: "file-certificate-outline",
        tone: payload.status === "received" ? "success" : "danger",
      };
    case "saved_search_match":
      return { title: t("savedSearchMatch.title"), body: excerpt, icon: "magnify", tone: "accent" };
    case "post_reply":
      return {
        title: t("postReply.title", { name }),
        body: excerpt || t("photo"),
        icon: "reply",
        tone: "success",
      };
    case "photo_event_win":
      return {
        title: t("photoEventWin.title"),
        body: t("photoEventWin.body", { theme: excerpt }),
        icon: "trophy-outline",
        tone: "accent",
      };
    case "hatch_reminder":
      return {
        title: t("hatchReminder.title", { code: excerpt }),
        body: t("hatchReminder.body", { date: formatDayAndMonth(payload.windowStart) }),
        icon: "egg-outline",
        tone: "accent",
      };
    case "export_ready":
      return {
        title: t("exportReady.title"),
        body: t("exportReady.body"),
        icon: "folder-zip-outline",
        tone: "success",
      };
    case "subscription_ended":
      return {
        title: t("subscriptionEnded.title"),
        body: t("subscriptionEnded.body"),
        icon: "calendar-remove-outline",
        tone: "neutral",
      };
    case "verification_decision":
      return {
        title: t(`verification.${payload.status}.title`),
        body: excerpt || t(`verification.${payload.status}.body`),
        icon: payload.status === "approved" ? "check-decagram" : "alert-decagram-outline",
        tone: payload.status === "approved" ? "success" : "neutral",
      };
    case "report_receipt":
      return {
        title: t("reportReceipt.title"),
        body: t("reportReceipt.body"),
        icon: "flag-outline",
        tone: "info",
      };
    case "report_outcome":
      return {
        title: i18n.t("moderation.notifications.outcome"),
        body: payload.hasMeasure ? i18n.t("moderation.notifications.outcomeMeasure") : excerpt,
        icon: "flag-checkered",
        tone: payload.hasMeasure ? "success" : "neutral",
      };
    case "measure":
      return {
        title: i18n.t(`moderation.notifications.${payload.isUndone ? "measureUndone" : "measure"}`),
        body: excerpt,
        icon: payload.isUndone ? "shield-check-outline" : "shield-alert-outline",
        tone: payload.isUndone ? "success" : "danger",
      };
    case "listing_paused":
      return {
        title: i18n.t("moderation.notifications.listingPaused"),
        body: i18n.t("moderation.notifications.listingPausedBody", { title: excerpt }),
        icon: "pause-circle-outline",
        tone: "accent",
      };
    default:
      // A newer server can send a type that this version of the app does not know.
      payload satisfies never;
      return {
        title: t("unknown.title"),
        body: t("unknown.body"),
        icon: "bell-outline",
        tone: "neutral",
      };
  }
}
