import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ProgressBar } from "@/components/ui/progress-bar";
import { spacing } from "@/constants/theme";
import { formatDecimal } from "@/utils/format-number";

type AnimalQuotaProps = { count: number; limit: number | null };

export function AnimalQuota({ count, limit }: AnimalQuotaProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.quota}>
      <AppText variant="figureSmall">
        {limit === null
          ? t("animals.list.count", { count, value: formatDecimal(count) })
          : `${count}/${limit}`}
      </AppText>
      {limit !== null && (
        <ProgressBar
          progress={count / limit}
          label={t("animals.list.quota", { count, limit })}
          color={count > limit ? "danger" : "accent"}
          style={styles.bar}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  quota: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  bar: { flex: 1, marginRight: spacing.sm },
});
