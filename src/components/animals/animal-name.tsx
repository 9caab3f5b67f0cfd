import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { AnimalProfile } from "@/api/generated";
import { AppText, type AppTextProps } from "@/components/ui/app-text";
import { SexIcon } from "@/components/ui/sex-icon";
import { spacing, typography, type ColorName, type TextVariant } from "@/constants/theme";

const ICON_SCALE = 0.9;

type AnimalNameProps = {
  animal: Pick<AnimalProfile, "name" | "sex">;
  variant?: TextVariant;
  color?: ColorName;
  align?: AppTextProps["align"];
  lineCount?: number;
};

export function AnimalName({
  animal,
  variant = "bodyStrong",
  color,
  align,
  lineCount = 1,
}: AnimalNameProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        variant={variant}
        color={color}
        align={align}
        numberOfLines={lineCount}
        style={styles.name}
      >
        {animal.name}
      </AppText>
      <SexIcon
        sex={animal.sex}
        size={Math.round(typography[variant].fontSize * ICON_SCALE)}
        color={color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  name: { flexShrink: 1, minWidth: 0 },
});
