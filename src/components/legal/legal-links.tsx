import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { sizes, spacing } from "@/constants/theme";
import { openLegalPage, type LegalPage } from "@/utils/legal-pages";

export function LegalLinks({ pages }: { pages: LegalPage[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {pages.map((page) => (
        <AppPressable
          key={page}
          role="link"
          onPress={() => openLegalPage(page)}
          style={styles.link}
        >
          <AppText variant="secondary" style={styles.label}>
            {t(`legal.${page}`)}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.lg },
  link: { minHeight: sizes.touchTarget, justifyContent: "center" },
  label: { textDecorationLine: "underline" },
});
