import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export function QuotedReply({
  authorName,
  text,
}: {
  authorName: string;
  text: string;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible style={[styles.quote, { borderLeftColor: colors.accent }]}>
      <AppText variant="secondaryStrong" color="accentText" numberOfLines={1}>
        {t("community.thread.replyTo", { name: authorName })}
      </AppText>
      <AppText variant="secondary" numberOfLines={1}>
        {text || t("community.photoOnly")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { flexShrink: 1, paddingLeft: spacing.sm, borderLeftWidth: 3 },
});
