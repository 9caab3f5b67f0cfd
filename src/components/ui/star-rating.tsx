import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { Icon, type IconName } from "@/components/ui/icon";
import { sizes, spacing } from "@/constants/theme";
import { formatDecimal } from "@/utils/format-number";

const STAR_VALUES = [1, 2, 3, 4, 5];

type StarRatingProps = {
  /** From 0 to 5, drawn to the nearest half star. */
  value: number;
  /** Turns the stars into an input. */
  onChange?: (value: number) => void;
  size?: number;
};

function getStarIcon(starValue: number, rating: number): IconName {
  if (rating >= starValue - 0.25) return "star";
  return rating >= starValue - 0.75 ? "star-half-full" : "star-outline";
}

export function StarRating({ value, onChange, size }: StarRatingProps): ReactElement {
  const { t } = useTranslation();

  if (!onChange) {
    return (
      <View
        accessible
        role="img"
        aria-label={t("ui.ratingValue", { value: formatDecimal(value, 1) })}
        style={styles.row}
      >
        {STAR_VALUES.map((starValue) => (
          <Icon
            key={starValue}
            name={getStarIcon(starValue, value)}
            size={size ?? 16}
            color="accentText"
          />
        ))}
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={t("ui.rating")} style={styles.row}>
      {STAR_VALUES.map((starValue) => (
        <AppPressable
          key={starValue}
          role="radio"
          aria-label={t("ui.stars", { count: starValue })}
          aria-checked={starValue === value}
          onPress={() => onChange(starValue)}
          style={styles.touchTarget}
        >
          <Icon
            name={getStarIcon(starValue, value)}
            size={size ?? 40}
            color={starValue <= value ? "accent" : "borderStrong"}
          />
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xs,
  },
});
