import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FoodTotals } from "@/components/records/food-totals";
import { UnsentRecordsNotice } from "@/components/records/unsent-records-notice";
import { Button, type ButtonAction } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { FloatingActionButton } from "@/components/ui/floating-action-button";
import { ItemList } from "@/components/ui/item-list";
import { syncAnimals } from "@/hooks/animals/animal-sync";
import {
  DUE_GROUPS,
  getDueGroup,
  isDue,
  sortByDueDate,
  type ScheduledAnimal,
} from "@/utils/feeding-schedule";
import { getLastPortion } from "@/utils/foods";
import { formatDecimal } from "@/utils/format-number";
import { joinDetails } from "@/utils/join-text";

import { DueRow } from "./due-row";
import { NoAnimalsState } from "./no-animals-state";
import { ReminderSettings } from "./reminder-settings";

/** Groups `animals`, which all accept records, by their next feeding. */
export function DueList({ animals }: { animals: ScheduledAnimal[] }): ReactElement {
  const { t } = useTranslation();
  const dueAnimals = animals.filter((animal) => isDue(animal));
  const hasSchedule = animals.some((animal) => animal.daysUntilDue !== null);
  const rows = DUE_GROUPS.flatMap((group) => {
    const members = animals.filter((animal) => getDueGroup(animal) === group);
    const sectionTitle = joinDetails(
      t(`animals.due.groups.${group}`),
      formatDecimal(members.length),
    );
    return sortByDueDate(members).map((animal) => ({ animal, sectionTitle }));
  });

  const schedulesAction: ButtonAction = {
    label: t("animals.due.editSchedules"),
    icon: "calendar-multiple",
    onPress: () => router.navigate("/animals/selection"),
  };

  const header = (
    <>
      <UnsentRecordsNotice />
      {!hasSchedule && animals.some((animal) => !animal.isBrumating) && (
        <EmptyState
          isCompact
          illustration="feeder-insect"
          title={t("animals.due.emptyTitle")}
          message={t("animals.due.noScheduleMessage")}
          action={animals.length > 1 ? schedulesAction : undefined}
        />
      )}
      {hasSchedule && dueAnimals.length === 0 && (
        <EmptyState
          isCompact
          illustration="agama"
          title={t("animals.due.doneTitle")}
          message={t("animals.due.doneMessage")}
        />
      )}
      <FoodTotals portions={dueAnimals.flatMap((animal) => getLastPortion(animal) ?? [])} />
      {hasSchedule && <ReminderSettings />}
    </>
  );

  return (
    <>
      <ItemList
        items={rows}
        getItemKey={(row) => row.animal.id}
        getSectionTitle={(row) => row.sectionTitle}
        renderItem={(row) => <DueRow animal={row.animal} />}
        isGrouped
        header={header}
        footer={
          hasSchedule &&
          animals.length > 1 && <Button {...schedulesAction} variant="secondary" isCompact />
        }
        emptyState={
          <NoAnimalsState
            illustration="feeder-insect"
            title={t("animals.due.emptyTitle")}
            message={t("animals.due.emptyMessage")}
          />
        }
        hasFloatingButton={animals.length > 0}
        onRefresh={syncAnimals}
      />
      {animals.length > 0 && (
        <FloatingActionButton
          icon="silverware-fork-knife"
          label={t("records.round.title")}
          onPress={() => router.navigate("/animals/feeding-round")}
        />
      )}
    </>
  );
}
