import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ReportReview } from "@/api/generated";
import { SnapshotItem } from "@/components/moderation/snapshot-item";
import { TextRow } from "@/components/moderation/text-row";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";

export function SnapshotSections({ report }: { report: ReportReview }): ReactElement {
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
