import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ExportDetail } from "@/api/generated";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { formatCalendarDate, formatDayAndMonth, formatTime } from "@/utils/format-date";
import { formatDecimal } from "@/utils/format-number";

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_SHOWN_MEGABYTES = 0.1;

export function ArchiveFacts({ archive }: { archive: ExportDetail }): ReactElement {
  const { t } = useTranslation();
  const { createdAt, sizeBytes, expiresAt, canRenew, renewableAt } = archive;
  const megabytes = Math.max((sizeBytes ?? 0) / BYTES_PER_MEGABYTE, MIN_SHOWN_MEGABYTES);
  const renewalHint = t("privacy.export.renewableAt", {
    date: formatDayAndMonth(renewableAt),
    time: formatTime(renewableAt),
  });

  return (
    <Section footnote={canRenew ? undefined : renewalHint}>
      <ListGroup>
        <ListRow
          title={t("privacy.export.requestedAt")}
          value={formatCalendarDate(createdAt)}
          valueVariant="figure"
        />
        <ListRow
          title={t("privacy.export.expiresAt")}
          value={expiresAt && formatCalendarDate(expiresAt)}
          valueVariant="figure"
        />
        <ListRow
          title={t("privacy.export.size")}
          value={t("privacy.export.megabytes", { value: formatDecimal(megabytes, 1) })}
          valueVariant="figure"
        />
      </ListGroup>
    </Section>
  );
}
