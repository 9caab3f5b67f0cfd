import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AnimalName } from "@/components/animals/animal-name";
import { AnimalThumbnail } from "@/components/animals/animal-thumbnail";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { spacing } from "@/constants/theme";
import type { RoundChoice, RoundRow } from "@/hooks/records/use-feeding-round";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";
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
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const { animal, isSelected, portion, refused } = row;
  const portionText = portion ? formatPortion(portion) : t("records.round.noFood");

  return (
    <View style={!isLargeText && styles.row}>
      <AppPressable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${animal.name}, ${portionText}`}
        onPress={() => onChange({ isSelected: !isSelected })}
        style={styles.animal}
      >
        <Icon
          name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
          size={24}
          color={isSelected ? "accentText" : "textSecondary"}
        />
        {!isNarrowScreen && <AnimalThumbnail animal={animal} />}
        <View style={styles.text}>
          <AnimalName animal={animal} lineCount={2} />
          {isSelected && refused ? (
            <AppText variant="secondaryStrong" color="danger">
              {t("records.feeding.refused")}
            </AppText>
          ) : (
            <AppText variant="secondary" numberOfLines={1}>
              {joinDetails(animal.isBrumating && t("animals.status.brumating"), portionText)}
            </AppText>
          )}
        </View>
      </AppPressable>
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
  animal: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  actions: {
    flexDirection: "row",
    justifyContent: "flex-end",
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
});
