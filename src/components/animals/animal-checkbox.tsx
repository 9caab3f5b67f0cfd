import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { AnimalProfile } from "@/api/generated";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { spacing, type ColorName } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";
import { joinLabels } from "@/utils/join-text";

import { AnimalName } from "./animal-name";
import { AnimalThumbnail } from "./animal-thumbnail";

type AnimalCheckboxProps = {
  animal: AnimalProfile;
  detail: string;
  /** Also sets `detail` in bold. */
  detailColor?: ColorName;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function AnimalCheckbox({
  animal,
  detail,
  detailColor,
  value,
  onChange,
}: AnimalCheckboxProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();

  return (
    <AppPressable
      role="checkbox"
      aria-checked={value}
      aria-label={joinLabels(animal.name, detail)}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? "checkbox-marked" : "checkbox-blank-outline"}
        size={24}
        color={value ? "accentText" : "textSecondary"}
      />
      {!isNarrowScreen && !isLargeText && <AnimalThumbnail animal={animal} />}
      <View style={styles.text}>
        <AnimalName animal={animal} lineCount={2} />
        <AppText
          variant={detailColor ? "secondaryStrong" : "secondary"}
          color={detailColor}
          numberOfLines={isLargeText ? 2 : 1}
        >
          {detail}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
});
