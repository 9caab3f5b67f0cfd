import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ProgressBar } from "@/components/ui/progress-bar";
import { spacing } from "@/constants/theme";
import { useAccount } from "@/hooks/use-account";
import { formatDecimal } from "@/utils/format-number";

export function AnimalQuota({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const limit = useAccount().limits.animals;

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
