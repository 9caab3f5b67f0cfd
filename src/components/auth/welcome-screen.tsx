import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Illustration } from "@/components/illustrations/illustration";
import { LegalLinks } from "@/components/legal/legal-links";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { spacing } from "@/constants/theme";

const FEATURES = [
  { key: "market", illustration: "gecko" },
  { key: "records", illustration: "snake" },
  { key: "breeding", illustration: "egg" },
] as const;

/** Below this height, the buttons stay on the first screen only with a smaller introduction. */
const MIN_FULL_LAYOUT_HEIGHT = 780;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;

  return (
    <Screen>
      <ScrollContent gap={isCompact ? spacing.md : spacing.xl}>
        <View style={styles.brand}>
          <Illustration name="mark" size={isCompact ? 104 : 190} />
          <AppText role="heading" variant="pageTitle">
            {t("common.appName")}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t("auth.welcome.tagline")}
          </AppText>
        </View>
        <ListGroup>
          {FEATURES.map(({ key, illustration }) => (
            <ListRow
              key={key}
              leading={<Illustration name={illustration} size={isCompact ? 36 : 64} />}
              title={t(`auth.welcome.${key}.title`)}
              subtitle={isCompact ? undefined : t(`auth.welcome.${key}.message`)}
            />
          ))}
        </ListGroup>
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
  brand: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  actions: { gap: spacing.sm },
});
