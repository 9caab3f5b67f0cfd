import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { WelcomeScene } from "@/components/auth/welcome-scene";
import { LegalLinks } from "@/components/legal/legal-links";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconDisc } from "@/components/ui/icon-disc";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";

const FEATURES = [
  { key: "market", icon: "storefront-outline", tone: "accent" },
  { key: "records", icon: "turtle", tone: "success" },
  { key: "breeding", icon: "egg-outline", tone: "info" },
] as const;

/** Below this height, the buttons stay on the first screen only without the features' messages. */
const MIN_FULL_LAYOUT_HEIGHT = 760;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT || isLargeText;

  return (
    <Screen edges={[]}>
      <ScrollContent
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xs }}
      >
        <WelcomeScene />
        <View style={styles.brand}>
          <AppText role="heading" variant="pageTitle">
            {t("common.appName")}
          </AppText>
          <AppText color="textSecondary" align="center" style={styles.tagline}>
            {t("auth.welcome.tagline")}
          </AppText>
        </View>
        <View style={[styles.features, isCompact && styles.compactFeatures]}>
          {FEATURES.map(({ key, icon, tone }) => (
            <View key={key} accessible style={styles.feature}>
              <IconDisc icon={icon} tone={tone} size={isCompact ? 28 : 40} />
              <View style={styles.featureText}>
                <AppText variant="bodyStrong">{t(`auth.welcome.${key}.title`)}</AppText>
                {!isCompact && (
                  <AppText variant="secondary">{t(`auth.welcome.${key}.message`)}</AppText>
                )}
              </View>
            </View>
          ))}
        </View>
        <View style={styles.actions}>
          <Button label={t("auth.signUp.title")} onPress={() => router.navigate("/sign-up")} />
          <Button
            label={t("auth.welcome.signIn")}
            variant="secondary"
            onPress={() => router.navigate("/sign-in")}
          />
          <LegalLinks pages={["imprint", "privacy", "terms"]} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: spacing.xs },
  tagline: { maxWidth: 288 },
  features: { alignSelf: "center", maxWidth: "100%", gap: spacing.md, marginVertical: spacing.sm },
  compactFeatures: { gap: spacing.sm, marginVertical: 0 },
  feature: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  featureText: { flexShrink: 1 },
  actions: { gap: spacing.sm },
});
