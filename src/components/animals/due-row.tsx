import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { spacing, tones } from "@/constants/theme";
import { openFeedingSchedule, openRecordForm } from "@/hooks/animals/animal-navigation";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { getAnimalSpeciesName } from "@/utils/animal";
import { getDueStatus } from "@/utils/animal-status";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";

import { AnimalRow } from "./animal-row";

/** An animal with a button that logs its feeding or, without a due date, edits its schedule. */
export function DueRow({ animal }: { animal: ScheduledAnimal }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { id, name, enclosure } = animal;
  const status = getDueStatus(animal);

  const subtitle = status && (
    <>
      <AppText variant="secondaryStrong" color={tones[status.tone].foreground}>
        {status.label}
      </AppText>
      {isLargeText ? "\n" : " · "}
      {enclosure ?? getAnimalSpeciesName(animal)}
    </>
  );

  return (
    <View style={styles.row}>
      <View style={styles.animal}>
        <AnimalRow animal={animal} subtitle={subtitle} />
      </View>
      {status ? (
        <IconButton
          icon="silverware-fork-knife"
          color="accentText"
          label={t("animals.due.logFeeding", { name })}
          onPress={() => openRecordForm(id, "feeding")}
        />
      ) : (
        <IconButton
          icon="calendar-edit"
          label={t("animals.due.editSchedule", { name })}
          onPress={() => openFeedingSchedule(id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.md },
  animal: { flex: 1 },
});
