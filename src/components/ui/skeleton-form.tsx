import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Skeleton } from "@/components/ui/skeleton";
import { radii, sizes, spacing } from "@/constants/theme";

const FIELD_COUNT = 5;

export function SkeletonForm(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.form}>
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} style={styles.field}>
          <Skeleton width="30%" />
          <Skeleton height={sizes.button} radius={radii.panel} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  field: { gap: spacing.sm },
});
