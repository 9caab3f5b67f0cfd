import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { UnsentRecordsNotice } from "@/components/records/unsent-records-notice";
import { EmptyState } from "@/components/ui/empty-state";
import { FloatingActionButton } from "@/components/ui/floating-action-button";
import { ItemList } from "@/components/ui/item-list";
import { Section } from "@/components/ui/section";
import { syncAnimals } from "@/hooks/animals/animal-sync";
import { acceptsRecords } from "@/utils/animal";
import { getDueStatus } from "@/utils/animal-status";
import { isDue, sortByDueDate, type ScheduledAnimal } from "@/utils/feeding-schedule";

import { AnimalRow } from "./animal-row";
import { ReminderSettings } from "./reminder-settings";

export function DueList({ animals }: { animals: ScheduledAnimal[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const scheduledAnimals = sortByDueDate(animals.filter((animal) => animal.daysUntilDue !== null));
  const isEveryAnimalFed = scheduledAnimals.length > 0 && !animals.some((animal) => isDue(animal));

  return (
    <>
      <ItemList
        items={scheduledAnimals}
        renderItem={(animal) => <AnimalRow animal={animal} status={getDueStatus(animal)} />}
        isGrouped
        header={
          <>
            <UnsentRecordsNotice />
            {scheduledAnimals.length > 0 && <ReminderSettings />}
            {isEveryAnimalFed && (
              <>
                <EmptyState
                  isCompact
                  illustration="agama"
                  title={t("animals.due.doneTitle")}
                  message={t("animals.due.doneMessage")}
                />
                <Section caption={t("animals.due.upcoming")} />
              </>
            )}
          </>
        }
        emptyState={
          <EmptyState
            illustration="feeder-insect"
            title={t("animals.due.emptyTitle")}
            message={t("animals.due.emptyMessage")}
          />
        }
        hasFloatingButton
        onRefresh={syncAnimals}
      />
      {animals.some(acceptsRecords) && (
        <FloatingActionButton
          icon="silverware-fork-knife"
          label={t("records.round.title")}
          onPress={() => router.push("/animals/feeding-round")}
        />
      )}
    </>
  );
}
