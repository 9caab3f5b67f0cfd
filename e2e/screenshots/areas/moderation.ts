import {
  listLogEntries,
  listReports,
  listVerifications,
  type ReportStatus,
  type ReportTargetType,
} from "@/api/generated";

import { findChannelId, findOpenEventId } from "./community";
import { findExpoId } from "./map";
import { findSpecies } from "../../support/listings";
import type { TestUser } from "../../support/users";
import { findRow } from "../demo-rows";
import { createDecidedReport } from "../report-decisions";
import type { ScreenArea, ScreenEntry } from "../screen-entry";

async function findVerificationId({ client }: TestUser) {
  return (await findRow(listVerifications({ client, query: { status: "pending" } }))).id;
}

async function getReportUrl(
  { client }: TestUser,
  status: ReportStatus,
  targetType: ReportTargetType | null,
) {
  const reports = listReports({ client, query: { status } });
  const { id } = await findRow(reports, (report) => report.targetType === targetType);
  return `/moderation/reports/${id}`;
}

async function getLogEntryUrl({ client }: TestUser) {
  const { id } = await findRow(
    listLogEntries({ client }),
    ({ action }) => action === "remove_post",
  );
  return `/moderation/log/${id}`;
}

const MODERATOR_SCREENS: Omit<ScreenEntry, "login">[] = [
  { name: "hub", route: "/moderation" },
  { name: "reports", route: "/moderation/reports", emptyState: "emptyPages" },
  {
    name: "listing-report",
    route: "/moderation/reports/[id]",
    url: (user) => getReportUrl(user, "open", "listing"),
  },
  {
    name: "message-report",
    route: "/moderation/reports/[id]",
    url: (user) => getReportUrl(user, "open", "message"),
  },
  {
    name: "web-report",
    route: "/moderation/reports/[id]",
    url: (user) => getReportUrl(user, "open", null),
  },
  {
    name: "resolved-report",
    route: "/moderation/reports/[id]",
    url: (user) => getReportUrl(user, "resolved", "post"),
  },
  {
    name: "report-decision",
    route: "/sheets/report-decision",
    url: (user) => getReportUrl(user, "open", "listing"),
    interact: (page, texts) =>
      page.getByRole("button", { name: texts.moderation.review.decide.open, exact: true }).click(),
  },
  { name: "log", route: "/moderation/log", emptyState: "emptyPages" },
  { name: "log-entry", route: "/moderation/log/[id]", url: getLogEntryUrl },
  {
    name: "undo",
    route: "/half-sheets/undo-action",
    url: getLogEntryUrl,
    interact: (page, texts) =>
      page.getByRole("button", { name: texts.moderation.undo.title }).click(),
  },
  { name: "species-table", route: "/moderation/species" },
  {
    name: "new-species",
    route: "/moderation/species/new",
    url: "/moderation/species/new?requestedName=Goniurosaurus%20sinensis",
    isStatic: true,
  },
  {
    name: "species",
    route: "/moderation/species/[id]",
    url: async (user) => `/moderation/species/${(await findSpecies(user, "Python regius")).id}`,
  },
  { name: "species-requests", route: "/moderation/species/requests", emptyState: "emptyPages" },
  { name: "channels", route: "/moderation/channels" },
  { name: "new-channel", route: "/moderation/channels/new", isStatic: true },
  {
    name: "channel",
    route: "/moderation/channels/[id]",
    url: async (user) => `/moderation/channels/${await findChannelId(user)}`,
  },
  { name: "expos", route: "/moderation/expos", emptyState: "emptyPages" },
  { name: "new-expo", route: "/moderation/expos/new", isStatic: true },
  {
    name: "expo",
    route: "/moderation/expos/[id]",
    url: async (user) => `/moderation/expos/${await findExpoId(user)}`,
  },
  { name: "events", route: "/moderation/photo-events", emptyState: "emptyPages" },
  { name: "new-event", route: "/moderation/photo-events/new", isStatic: true },
  {
    name: "channel-picker",
    route: "/sheets/channel-picker",
    url: "/moderation/photo-events/new",
    interact: (page, texts) =>
      page.getByRole("button", { name: texts.communityModeration.events.pickChannel }).click(),
  },
  {
    name: "event",
    route: "/moderation/photo-events/[id]",
    url: async (user) => `/moderation/photo-events/${await findOpenEventId(user)}`,
  },
  {
    name: "edit-event",
    route: "/moderation/photo-events/[id]/edit",
    url: async (user) => `/moderation/photo-events/${await findOpenEventId(user)}/edit`,
  },
  { name: "verifications", route: "/moderation/verifications", emptyState: "emptyPages" },
  {
    name: "verification",
    route: "/moderation/verifications/[id]",
    url: async (user) => `/moderation/verifications/${await findVerificationId(user)}`,
  },
  {
    name: "verification-decision",
    route: "/half-sheets/verification-decision",
    isStatic: true,
    url: async (user) =>
      `/half-sheets/verification-decision?decision=reject&requestId=${await findVerificationId(user)}`,
  },
];

export const moderationArea: ScreenArea = {
  name: "moderation",
  screens: [
    ...MODERATOR_SCREENS.map((screen): ScreenEntry => ({ ...screen, login: "moderator" })),
    { name: "locked", route: "/moderation", login: "newUser", isStatic: true },
    {
      name: "measure",
      route: "/measures/[id]",
      login: "newUser",
      url: async (seller) =>
        `/measures/${(await createDecidedReport("remove_listing", { seller })).entryId}`,
    },
    {
      name: "report-outcome",
      route: "/reports/[id]",
      login: "newUser",
      url: async (reporter) =>
        `/reports/${(await createDecidedReport("remove_listing", { reporter })).reportId}`,
    },
  ],
};
