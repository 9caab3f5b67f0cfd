import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, useWindowDimensions, View } from "react-native";

import type { ExpoDetail } from "@/api/generated";
import { getExpoOptions } from "@/api/generated/@tanstack/react-query.gen";
import { Illustration } from "@/components/illustrations/illustration";
import { AppText } from "@/components/ui/app-text";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { NotFoundState } from "@/components/ui/not-found-state";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { SkeletonDetail } from "@/components/ui/skeleton-detail";
import { radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { i18n } from "@/i18n";
import { showToast } from "@/state/toast";
import { buildDirectionsUrl } from "@/utils/directions";

import { ExpoFacts } from "./expo-facts";
import { ExpoHeadline } from "./expo-headline";

/** A domain with an umlaut arrives as Punycode ("xn--brse-5qa.de"), which is not shown. */
function getReadableHostname(url: string): string | undefined {
  const { hostname } = new URL(url);
  return hostname.includes("xn--") ? undefined : hostname;
}

function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(i18n.t("expos.detail.noApp"), "danger"));
}

function ExpoSections({ expo }: { expo: ExpoDetail }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { websiteUrl, description } = expo;

  return (
    <>
      <View style={[styles.banner, { backgroundColor: colors.infoBackground }]}>
        <Illustration name="gecko" size={width * 0.24} />
        <Illustration name="terrarium" size={width * 0.38} />
        <Illustration name="tortoise" size={width * 0.24} />
      </View>
      <ExpoHeadline expo={expo} />
      <ExpoFacts expo={expo} />
      {websiteUrl && (
        <ListGroup>
          <ListRow
            role="link"
            icon="web"
            title={t("expos.detail.website")}
            subtitle={getReadableHostname(websiteUrl)}
            trailing={<Icon name="open-in-new" size={18} color="textSecondary" />}
            onPress={() => openExternalUrl(websiteUrl)}
          />
        </ListGroup>
      )}
      {!!description && (
        <Section title={t("expos.detail.description")}>
          <AppText selectable>{description}</AppText>
        </Section>
      )}
      <AppText variant="secondary">{t("expos.detail.disclaimer")}</AppText>
    </>
  );
}

export function ExpoDetailScreen({ expoId }: { expoId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getExpoOptions({ path: { expo_id: expoId } }));

  return (
    <Screen>
      <ScreenHeader title={t("expos.detail.title")} />
      <QueryView
        query={query}
        skeleton={<SkeletonDetail aspectRatio={2.6} />}
        notFound={
          <NotFoundState title={t("expos.notFound.title")} message={t("expos.notFound.message")} />
        }
      >
        {(expo) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ExpoSections expo={expo} />
            </ScrollContent>
            <BottomBar>
              <Button
                icon="directions"
                label={t("expos.detail.directions")}
                onPress={() => openExternalUrl(buildDirectionsUrl(expo))}
              />
            </BottomBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    overflow: "hidden",
  },
});
