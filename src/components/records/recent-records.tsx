import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "@/components/ui/list-group";
import { Section } from "@/components/ui/section";
import type { RecordItem } from "@/utils/records";

import { RecordRow } from "./record-row";

const VISIBLE_COUNT = 3;

/** The first few of `records`, for comparison below the form of a new one. */
export function RecentRecords({ records }: { records: RecordItem[] }): ReactNode {
  const { t } = useTranslation();
  if (records.length === 0) return null;

  return (
    <Section caption={t("records.recent")}>
      <ListGroup>
        {records.slice(0, VISIBLE_COUNT).map((record, index) => (
          <RecordRow key={record.clientId} record={record} previousRecord={records[index + 1]} />
        ))}
      </ListGroup>
    </Section>
  );
}
