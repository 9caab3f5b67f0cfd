import { FormikProvider } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DateField } from "@/components/form/date-field";
import { FormFooter } from "@/components/form/form-footer";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { EmptyState } from "@/components/ui/empty-state";
import { ItemList } from "@/components/ui/item-list";
import { TextButton } from "@/components/ui/text-button";
import { spacing } from "@/constants/theme";
import { useFeedingRound } from "@/hooks/records/use-feeding-round";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { listEnclosures } from "@/utils/animal";
import { getToday } from "@/utils/calendar-date";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";

import { FeedingRoundRow } from "./feeding-round-row";
import { FoodTotals } from "./food-totals";

export function FeedingRoundForm({ animals }: { animals: ScheduledAnimal[] }): ReactElement {
  const { t } = useTranslation();
  const round = useFeedingRound(animals);
  const { form, rows } = round;
  const selectedRows = rows.filter((row) => row.isSelected);
  const count = selectedRows.length;
  const enclosures = listEnclosures(animals);
  const noEnclosureTitle = enclosures.length > 0 ? t("records.round.noEnclosure") : "";
  useDiscardConfirmation(form.hasUnsavedChanges && !form.isSubmitting);

  const header = (
    <>
      <ChipRow>
        <Chip
          role="checkbox"
          icon="clock-alert-outline"
          label={t("records.round.dueOnly")}
          isSelected={round.isDueOnly}
          onPress={() => round.setIsDueOnly(!round.isDueOnly)}
        />
        {enclosures.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            isSelected={round.enclosures.includes(name)}
            onPress={() => round.toggleEnclosure(name)}
          />
        ))}
      </ChipRow>
      <DateField name="date" label={t("records.date")} maximumDate={getToday()} />
      {rows.length > 0 && (
        <View style={styles.bulkActions}>
          <TextButton
            label={t(count > 0 ? "animals.selection.selectNone" : "animals.selection.selectAll")}
            onPress={() => round.updateRows(rows, { isSelected: count === 0 })}
          />
          <TextButton
            icon="pencil-outline"
            label={t("records.round.changeAll")}
            disabled={count === 0}
            onPress={() =>
              round.changePortion(selectedRows, t("animals.selection.target", { count }))
            }
          />
        </View>
      )}
    </>
  );

  return (
    <FormikProvider value={form}>
      <ItemList
        items={rows}
        getItemKey={(row) => row.animal.id}
        getSectionTitle={(row) => row.animal.enclosure ?? noEnclosureTitle}
        renderItem={(row) => (
          <FeedingRoundRow
            row={row}
            onChange={(changes) => round.updateRows([row], changes)}
            onChangePortion={() => round.changePortion([row], row.animal.name)}
          />
        )}
        isGrouped
        header={header}
        footer={<FoodTotals portions={selectedRows.flatMap((row) => row.portion ?? [])} />}
        emptyState={
          <EmptyState
            isCompact
            illustration="feeder-insect"
            title={t("records.round.emptyTitle")}
            message={t("records.round.emptyMessage")}
            action={{
              label: t("records.round.includeAll"),
              onPress: () => round.setIsDueOnly(false),
            }}
          />
        }
      />
      <BottomBar>
        <FormFooter
          submitLabel={t("records.round.save", { count })}
          isSubmitDisabled={count === 0}
        />
      </BottomBar>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  bulkActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginVertical: -spacing.sm,
  },
});
