import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { ChipRow } from "@/components/ui/chip-row";
import { Icon } from "@/components/ui/icon";
import { radii, sizes, spacing } from "@/constants/theme";
import { useVisibleLayers } from "@/hooks/map/use-visible-layers";
import { useTheme } from "@/hooks/use-theme";
import { mapLayers$ } from "@/state/map-layers";
import { MAP_LAYERS, STYLES_BY_LAYER } from "@/utils/map-layers";

/** Switches the layers, and is the legend of their colours. */
export function LayerChips(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const visibleLayers = useVisibleLayers();

  return (
    <ChipRow>
      {MAP_LAYERS.map((layer) => {
        const isVisible = visibleLayers.includes(layer);
        const backgroundColor = isVisible ? colors.surface : colors.surfaceMuted;
        return (
          <AppPressable
            key={layer}
            role="checkbox"
            aria-checked={isVisible}
            aria-label={t(`map.layers.${layer}`)}
            onPress={() => mapLayers$[layer].set(!isVisible)}
            style={[styles.chip, { backgroundColor, borderColor: colors.border }]}
          >
            <Icon
              name={isVisible ? "check-circle" : "circle-outline"}
              size={16}
              color={isVisible ? STYLES_BY_LAYER[layer].background : "textSecondary"}
            />
            <AppText variant="control" color={isVisible ? "text" : "textSecondary"}>
              {t(`map.layers.${layer}`)}
            </AppText>
          </AppPressable>
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: 10,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
  },
});
