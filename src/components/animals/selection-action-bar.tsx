import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { AnimalProfile } from "@/api/generated";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { BottomBar } from "@/components/ui/bottom-bar";
import { IconDisc } from "@/components/ui/icon-disc";
import { sizes, spacing } from "@/constants/theme";
import { useSelectionActions } from "@/hooks/animals/use-selection-actions";
import { useTheme } from "@/hooks/use-theme";

type SelectionActionBarProps = { animals: AnimalProfile[]; onCompleted: () => void };

export function SelectionActionBar({
  animals,
  onCompleted,
}: SelectionActionBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const actions = useSelectionActions(animals, onCompleted);
  const isDisabled = animals.length === 0 || actions.some((action) => action.isLoading);

  return (
    <BottomBar>
      <AppText variant="caption" align="center" aria-live="polite">
        {t("animals.selection.count", { count: animals.length })}
      </AppText>
      <View style={styles.actions}>
        {actions.map(({ label, icon, isLoading, onPress }) => (
          <AppPressable
            key={icon}
            aria-label={label}
            aria-busy={isLoading}
            disabled={isDisabled}
            onPress={onPress}
            style={styles.action}
          >
            {isLoading ? (
              <ActivityIndicator color={colors.accentText} style={styles.spinner} />
            ) : (
              <IconDisc
                icon={icon}
                tone={isDisabled ? "neutral" : "accent"}
                size={sizes.touchTarget}
              />
            )}
            <AppText
              variant="badge"
              numberOfLines={1}
              maxFontSizeMultiplier={1.25}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
  action: { flex: 1, alignItems: "center", gap: spacing.xs },
  spinner: { height: sizes.touchTarget },
});
