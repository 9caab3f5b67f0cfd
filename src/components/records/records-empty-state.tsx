import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RecordKind } from "@/api/generated";
import type { IllustrationName } from "@/components/illustrations/illustration";
import { EmptyState } from "@/components/ui/empty-state";

const ILLUSTRATIONS_BY_KIND: Record<RecordKind, IllustrationName> = {
  feeding: "feeder-insect",
  weight: "tortoise",
  shedding: "snake",
  diary: "terrarium",
};

export function RecordsEmptyState({ kind }: { kind: RecordKind }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      isCompact
      illustration={ILLUSTRATIONS_BY_KIND[kind]}
      title={t(`records.${kind}.emptyTitle`)}
      message={t(`records.${kind}.emptyMessage`)}
    />
  );
}
