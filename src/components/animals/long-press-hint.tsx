import { useValue } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { spacing } from "@/constants/theme";
import { animalSettings$ } from "@/state/animal-settings";

/** Explains the long press of `AnimalPressable` until its first use. */
export function LongPressHint(): ReactNode {
  const { t } = useTranslation();
  const hasUsedLongPress = useValue(animalSettings$.hasUsedLongPress);
  if (hasUsedLongPress) return null;

  return (
    <View style={styles.hint}>
      <Icon name="gesture-tap-hold" size={18} color="accentText" />
      <AppText variant="secondary" style={styles.text}>
        {t("animals.list.longPressHint")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flex: 1 },
});
