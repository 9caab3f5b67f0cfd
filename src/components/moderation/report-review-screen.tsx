import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LogEntryDetail, ReportReview, UserSummary } from "@/api/generated";
import { ReporterSections } from "@/components/moderation/reporter-sections";
import { ReviewSkeleton } from "@/components/moderation/review-skeleton";
import { SnapshotSections } from "@/components/moderation/snapshot-sections";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { UserAvatar } from "@/components/users/user-avatar";
import { useReport } from "@/hooks/moderation/use-report";
import { formatCalendarDate } from "@/utils/format-date";
import { getReportTone } from "@/utils/moderation";
import { getUserName } from "@/utils/user-name";

import { LogEntryRow } from "./log-entry-row";
import { ReportActionBar } from "./report-action-bar";

export function ReportReviewScreen({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useReport(reportId);

  return (
    <Screen>
      <ScreenHeader title={t("moderation.review.title")} subtitle={query.data?.reference} />
      <QueryView query={query} skeleton={<ReviewSkeleton />}>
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
          titleLineCount={2}
          subtitle={t("moderation.review.memberSince", {
            date: formatCalendarDate(author.createdAt),
          })}
          accessory={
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
