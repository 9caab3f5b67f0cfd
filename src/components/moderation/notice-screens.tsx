import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import type { DecisionNotice, ReportAttributes, ReportOutcome } from "@/api/generated";
import {
  getMeasureOptions,
  getReportOutcomeOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { LegalRow } from "@/components/legal/legal-row";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { SkeletonIntro } from "@/components/ui/skeleton-intro";
import { showToast } from "@/state/toast";
import { formatCalendarDate } from "@/utils/format-date";
import { isDismissal } from "@/utils/moderation";

import { ActionHeadline } from "./action-headline";
import { TextRow } from "./text-row";

export function MeasureScreen({ measureId }: { measureId: string }): ReactElement {
  const query = useQuery(getMeasureOptions({ path: { measure_id: measureId } }));
  return <NoticeScreen query={query} kind="measure" />;
}

export function ReportOutcomeScreen({ reportId }: { reportId: string }): ReactElement {
  const query = useQuery(getReportOutcomeOptions({ path: { report_id: reportId } }));
  return <NoticeScreen query={query} kind="outcome" />;
}

type NoticeScreenProps = {
  query: UseQueryResult<DecisionNotice | ReportOutcome, unknown>;
  kind: "measure" | "outcome";
};

function NoticeScreen({ query, kind }: NoticeScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t(`moderation.notice.${kind}.title`)} />
      <QueryView query={query} skeleton={<SkeletonIntro />}>
        {(notice) => (
          <ScrollContent onRefresh={query.refetch}>
            <ActionHeadline
              entry={notice}
              title={t(`moderation.actions.${notice.action}`)}
              tone={kind === "outcome" && !isDismissal(notice.action) ? "success" : undefined}
            />
            {notice.undoneAt && (
              <Notice
                tone="success"
                icon="undo"
                title={t("moderation.notice.undone")}
                message={notice.undoReason || undefined}
              />
            )}
            <Section footnote={t(`moderation.notice.${kind}.basis`)}>
              <ListGroup>
                {"report" in notice && <OwnReportRow report={notice.report} />}
                {!!notice.targetLabel && (
                  <TextRow label={t("moderation.target")} text={notice.targetLabel} />
                )}
                {!!notice.reason && <TextRow label={t("moderation.reason")} text={notice.reason} />}
                <TextRow
                  label={t("moderation.notice.reference")}
                  text={notice.reference}
                  variant="figure"
                />
              </ListGroup>
            </Section>
            {!notice.undoneAt && <ObjectionSection notice={notice} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function OwnReportRow({ report }: { report: ReportAttributes }): ReactElement {
  const { t } = useTranslation();

  return (
    <TextRow
      label={t("moderation.notice.outcome.report", {
        target: t(`moderation.targets.${report.targetType ?? "web"}`),
        date: formatCalendarDate(report.createdAt),
      })}
      text={[t(`reports.reasons.${report.reason}`), report.details].filter(Boolean).join("\n")}
    />
  );
}

function ObjectionSection({ notice }: { notice: DecisionNotice }): ReactElement {
  const { t } = useTranslation();
  const { objectionEmail: email, reference } = notice;

  const composeObjection = () => {
    const subject = encodeURIComponent(t("moderation.objection.subject", { reference }));
    Linking.openURL(`mailto:${email}?subject=${subject}`).catch(() =>
      showToast(t("moderation.objection.noMailApp", { email }), "info"),
    );
  };

  return (
    <Section title={t("moderation.objection.title")} footnote={t("moderation.objection.message")}>
      <ListGroup>
        <ListRow
          icon="email-outline"
          title={t("moderation.objection.action")}
          subtitle={email}
          onPress={composeObjection}
        />
        <LegalRow page="terms" />
      </ListGroup>
    </Section>
  );
}
