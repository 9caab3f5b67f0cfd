import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ReportReview } from "@/api/generated";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { useReportQueue } from "@/hooks/moderation/use-report-queue";

export function ReportActionBar({ report }: { report: ReportReview }): ReactElement | null {
  const { t } = useTranslation();
  const openReports = useReportQueue("open").data?.pages[0]?.items;
  const isOpen = report.status === "open";
  const nextReport = isOpen ? undefined : openReports?.find(({ id }) => id !== report.id);
  const canDecide = report.availableActions.length > 0;
  if (!canDecide && !nextReport) return null;

  return (
    <BottomBar>
      {nextReport && (
        <Button
          icon="arrow-right"
          label={t("moderation.review.next")}
          onPress={() => router.replace(`/moderation/reports/${nextReport.id}`)}
        />
      )}
      {canDecide && (
        <Button
          icon="gavel"
          label={t(`moderation.review.decide.${report.status}`)}
          variant={isOpen ? "accent" : "secondary"}
          onPress={() =>
            router.navigate({
              pathname: "/sheets/report-decision",
              params: { reportId: report.id },
            })
          }
        />
      )}
    </BottomBar>
  );
}
