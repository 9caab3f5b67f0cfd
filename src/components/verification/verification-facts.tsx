import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Verification } from "@/api/generated";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { formatCalendarDate } from "@/utils/format-date";
import { formatEvidenceKinds } from "@/utils/verification";

const TONES_BY_STATUS = {
  pending: "accent",
  approved: "success",
  rejected: "danger",
  withdrawn: "danger",
} as const;

export function VerificationFacts({ request }: { request: Verification }): ReactElement {
  const { t } = useTranslation();
  const { status, note, evidenceKinds, createdAt, decidedAt } = request;

  return (
    <>
      {!!note && (
        <Notice icon="message-text-outline" title={t("verification.facts.note")} message={note} />
      )}
      <ListGroup>
        <ListRow
          title={t("verification.facts.status")}
          titleVariant="body"
          accessory={
            <Pill tone={TONES_BY_STATUS[status]} label={t(`verification.statuses.${status}`)} />
          }
        />
        <ListRow
          title={t("verification.facts.createdAt")}
          value={formatCalendarDate(createdAt)}
          valueVariant="figure"
        />
        {!!decidedAt && (
          <ListRow
            title={t("verification.facts.decidedAt")}
            value={formatCalendarDate(decidedAt)}
            valueVariant="figure"
          />
        )}
        <ListRow
          title={t("verification.facts.evidence")}
          value={formatEvidenceKinds(evidenceKinds)}
        />
      </ListGroup>
    </>
  );
}
