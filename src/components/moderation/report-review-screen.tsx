import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LogEntryDetail, ReportReview, UserSummary } from "@/api/generated";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { SkeletonDetail } from "@/components/ui/skeleton-detail";
import { UserAvatar } from "@/components/users/user-avatar";
import { createReportQueryOptions } from "@/hooks/moderation/moderation-cache";
import { formatCalendarDate, formatRelativeTime } from "@/utils/format-date";
import { formatDateAndTime, getReportTone } from "@/utils/moderation";
import { getUserName } from "@/utils/user-name";

import { LogEntryRow } from "./log-entry-row";
import { ReportActionBar } from "./report-action-bar";
import { SnapshotItem } from "./snapshot-item";
import { TextRow } from "./text-row";

export function ReportReviewScreen({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(createReportQueryOptions(reportId));

  return (
    <Screen>
      <ScreenHeader title={t("moderation.review.title")} subtitle={query.data?.reference} />
      <QueryView query={query} skeleton={<SkeletonDetail aspectRatio={1} />}>
        {(report) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <Notice
                tone={getReportTone(report)}
                icon="flag-outline"
                title={t(`reports.reasons.${report.reason}`)}
                message={report.details || undefined}
              />
              <EntrySection caption={t("moderation.decision.title")} entries={report.decisions} />
              <SnapshotSections report={report} />
              {report.target?.author && (
                <AuthorSection report={report} author={report.target.author} />
              )}
              <EntrySection
                caption={t("moderation.review.earlierMeasures")}
                entries={report.earlierMeasures}
              />
              <ReporterSections report={report} />
            </ScrollContent>
            <ReportActionBar report={report} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function SnapshotSections({ report }: { report: ReportReview }): ReactElement {
  const { t } = useTranslation();

  if (!report.target || !report.targetType) {
    return (
      <Section caption={t("moderation.targets.web")} footnote={t("moderation.review.noTarget")}>
        <ListGroup>
          <TextRow label={t("moderation.review.location")} text={report.location} />
        </ListGroup>
      </Section>
    );
  }

  return (
    <>
      <Section
        caption={t(`moderation.targets.${report.targetType}`)}
        footnote={t("moderation.review.snapshotHint")}
      >
        <ListGroup>
          <SnapshotItem
            item={report.target}
            hasTitleLine={report.targetType === "listing" || report.targetType === "proof"}
          />
          {report.availableActions.includes("remove_listing") && !report.isAuthorSuspended && (
            <ListRow
              icon="tag-outline"
              title={t("moderation.review.openListing")}
              onPress={() => router.navigate(`/listings/${report.targetId}`)}
            />
          )}
        </ListGroup>
      </Section>
      {report.context.length > 0 && (
        <Section caption={t("moderation.review.context")}>
          <ListGroup>
            {report.context.map((item) => (
              <SnapshotItem key={item.id} item={item} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

function AuthorSection({
  report,
  author,
}: {
  report: ReportReview;
  author: UserSummary;
}): ReactElement {
  const { t } = useTranslation();
  const hasProfile = !author.isDeleted && !report.isAuthorSuspended;

  return (
    <Section
      caption={t("moderation.review.author")}
      footnote={report.earlierMeasures.length === 0 ? t("moderation.review.noMeasures") : undefined}
    >
      <ListGroup>
        <ListRow
          leading={<UserAvatar user={author} />}
          title={getUserName(author)}
          titleLineCount={1}
          subtitle={t("moderation.review.memberSince", {
            date: formatCalendarDate(author.createdAt),
          })}
          trailing={
            report.isAuthorSuspended ? (
              <Pill tone="danger" label={t("moderation.review.suspended")} />
            ) : undefined
          }
          onPress={hasProfile ? () => router.navigate(`/users/${author.id}`) : undefined}
        />
      </ListGroup>
    </Section>
  );
}

function EntrySection({
  caption,
  entries,
}: {
  caption: string;
  entries: LogEntryDetail[];
}): ReactElement | null {
  if (entries.length === 0) return null;

  return (
    <Section caption={caption}>
      <ListGroup>
        {entries.map((entry) => (
          <LogEntryRow key={entry.id} entry={entry} />
        ))}
      </ListGroup>
    </Section>
  );
}

function ReporterSections({ report }: { report: ReportReview }): ReactElement {
  const { t } = useTranslation();
  const { reporter, reporterName, reporterEmail } = report;

  return (
    <>
      <Section caption={t("moderation.review.reporter")}>
        <ListGroup>
          <ListRow
            leading={
              reporter ? <UserAvatar user={reporter} /> : <IconDisc icon="web" tone="neutral" />
            }
            title={
              reporter ? getUserName(reporter) : reporterName || t("moderation.review.anonymous")
            }
            titleLineCount={1}
            subtitle={[reporterEmail, formatDateAndTime(report.createdAt)]
              .filter(Boolean)
              .join("\n")}
          />
        </ListGroup>
      </Section>
      {report.otherOpenReports.length > 0 && (
        <Section
          caption={t("moderation.review.otherReports")}
          footnote={t("moderation.review.otherReportsHint")}
        >
          <ListGroup>
            {report.otherOpenReports.map(({ id, reason, details, createdAt }) => (
              <ListRow
                key={id}
                title={t(`reports.reasons.${reason}`)}
                subtitle={details || formatRelativeTime(createdAt)}
                subtitleLineCount={2}
                onPress={() => router.replace(`/moderation/reports/${id}`)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
