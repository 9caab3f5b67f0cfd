import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AnimalCheckbox } from "@/components/animals/animal-checkbox";
import { IconButton } from "@/components/ui/icon-button";
import { spacing } from "@/constants/theme";
import type { RoundChoice, RoundRow } from "@/hooks/records/use-feeding-round";
import { formatPortion } from "@/utils/foods";
import { joinDetails } from "@/utils/join-text";

type FeedingRoundRowProps = {
  row: RoundRow;
  onChange: (changes: Partial<RoundChoice>) => void;
  onChangePortion: () => void;
};

export function FeedingRoundRow({
  row,
  onChange,
  onChangePortion,
}: FeedingRoundRowProps): ReactElement {
  const { t } = useTranslation();
  const { animal, isSelected, portion, refused, loggedFeeding } = row;

  function formatDetail(): string {
    if (isSelected && refused) return t("records.feeding.refused");
    if (!isSelected && loggedFeeding) {
      return t(`records.round.${loggedFeeding.refused ? "alreadyRefused" : "alreadyFed"}`);
    }
    return joinDetails(
      animal.isBrumating && t("animals.status.brumating"),
      portion ? formatPortion(portion) : t("records.round.noFood"),
    );
  }

  return (
    <View style={styles.row}>
      <AnimalCheckbox
        animal={animal}
        detail={formatDetail()}
        detailColor={isSelected && refused ? "danger" : undefined}
        value={isSelected}
        onChange={(value) => onChange({ isSelected: value })}
      />
      {isSelected && (
        <View style={styles.actions}>
          <IconButton
            icon="pencil-outline"
            variant="ghost"
            label={t("records.round.changeFood", { name: animal.name })}
            onPress={onChangePortion}
          />
          <IconButton
            icon="food-drumstick-off-outline"
            label={t("records.round.markRefused", { name: animal.name })}
            isActive={refused}
            onPress={() => onChange({ refused: !refused })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  actions: { flexDirection: "row", paddingRight: spacing.md },
});
