import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReportStatus } from "@/api/generated";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SkeletonLayout } from "@/components/ui/skeleton-layout";
import { useReportQueue } from "@/hooks/moderation/use-report-queue";

import { ReportCard } from "./report-card";

const CARD_SKELETON = { height: 124 };

export function ReportQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ReportStatus>("open");
  const query = useReportQueue(status);

  return (
    <Screen>
      <ScreenHeader title={t("moderation.queue.title")} />
      <PagedList
        query={query}
        skeleton={<SkeletonLayout rows={[CARD_SKELETON, CARD_SKELETON, CARD_SKELETON]} />}
        header={
          <SegmentedControl
            label={t("moderation.queue.status")}
            options={Object.values(ReportStatus).map((value) => ({
              value,
              label: t(`moderation.queue.${value}.label`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(report) => <ReportCard report={report} />}
        emptyState={
          <EmptyState
            illustration="tortoise"
            title={t(`moderation.queue.${status}.emptyTitle`)}
            message={t(`moderation.queue.${status}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
