import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RecordKind } from "@/api/generated";
import type { IllustrationName } from "@/components/illustrations/illustration";
import { EmptyState } from "@/components/ui/empty-state";
import { acceptsRecords } from "@/utils/animal";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";

const ILLUSTRATIONS_BY_KIND: Record<RecordKind, IllustrationName> = {
  feeding: "feeder-insect",
  weight: "tortoise",
  shedding: "snake",
  diary: "terrarium",
};

type RecordsEmptyStateProps = { animal: ScheduledAnimal; kind: RecordKind };

export function RecordsEmptyState({ animal, kind }: RecordsEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const addAction = {
    label: t(`records.${kind}.add`),
    onPress: () =>
      router.push({ pathname: "/sheets/new-record", params: { animalId: animal.id, kind } }),
  };

  return (
    <EmptyState
      isCompact
      illustration={ILLUSTRATIONS_BY_KIND[kind]}
      title={t(`records.${kind}.emptyTitle`)}
      message={t(`records.${kind}.emptyMessage`)}
      action={acceptsRecords(animal) ? addAction : undefined}
    />
  );
}
