import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ReportReview } from "@/api/generated";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { UserAvatar } from "@/components/users/user-avatar";
import { formatRelativeTime } from "@/utils/format-date";
import { formatDateAndTime } from "@/utils/moderation";
import { getUserName } from "@/utils/user-name";

export function ReporterSections({ report }: { report: ReportReview }): ReactElement {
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
            titleLineCount={2}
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
