import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { radii, sizes, spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useTheme } from "@/hooks/use-theme";

export type SegmentOption<Value> = { value: Value; label: string };

type SegmentedControlProps<Value> = {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  /** The accessible name of the group. */
  label?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string | number | boolean | null | undefined>({
  options,
  value,
  onChange,
  label,
  disabled,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  // Four equal segments are too narrow for labels such as "Unbestimmt".
  const hasEqualWidths = options.length <= 3 && !isLargeText;
  const hasTwoColumns = options.length > 3 && isLargeText;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.touchTarget,
              hasEqualWidths && styles.equalWidth,
              hasTwoColumns && styles.halfWidth,
            ]}
          >
            <View
              style={[
                styles.segment,
                { backgroundColor: isSelected ? colors.surfaceRaised : colors.surfaceMuted },
              ]}
            >
              <AppText
                variant="control"
                color={isSelected ? "text" : "textSecondary"}
                align="center"
                style={isSelected && styles.selectedLabel}
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: TRACK_PADDING,
    borderRadius: radii.control,
  },
  touchTarget: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: TRACK_PADDING },
  equalWidth: { flexBasis: 0 },
  halfWidth: { minWidth: "49%" },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
  selectedLabel: { fontWeight: "600" },
});
