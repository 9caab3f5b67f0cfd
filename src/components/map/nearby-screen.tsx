import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PostcodeLocation } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { PageHeader } from "@/components/ui/page-header";
import { PagedList } from "@/components/ui/paged-list";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { spacing } from "@/constants/theme";
import { useMapOrigin } from "@/hooks/map/use-map-origin";
import { useMapPins } from "@/hooks/map/use-map-pins";
import { useNextExpo } from "@/hooks/map/use-next-expo";
import { useVisibleLayers } from "@/hooks/map/use-visible-layers";
import { getPinHref, getPinSubject } from "@/utils/map-pins";

import { LayerChips } from "./layer-chips";
import { NextExpoCard } from "./next-expo-card";
import { PinRow } from "./pin-row";

// About 50 km in each direction.
const LAT_RADIUS = 0.45;
const LNG_RADIUS = 0.7;

function NearbyList({ origin }: { origin: PostcodeLocation }): ReactElement {
  const { t } = useTranslation();
  const nextExpo = useNextExpo();
  const query = useMapPins({
    minLat: origin.lat - LAT_RADIUS,
    maxLat: origin.lat + LAT_RADIUS,
    minLng: origin.lng - LNG_RADIUS,
    maxLng: origin.lng + LNG_RADIUS,
  });

  return (
    <PagedList
      query={query}
      isGrouped
      header={
        <>
          {nextExpo && <NextExpoCard expo={nextExpo} />}
          <AppText role="heading" variant="title">
            {t("map.nearby.heading", { city: origin.city })}
          </AppText>
        </>
      }
      getItemKey={(pin) => getPinSubject(pin).id}
      getItemType={(pin) => pin.layer}
      renderItem={(pin) => <PinRow pin={pin} onPress={() => router.navigate(getPinHref(pin))} />}
      emptyState={
        <EmptyState
          isCompact
          illustration="tortoise"
          title={t("map.nearby.empty.title")}
          message={t("map.nearby.empty.message")}
          action={{ label: t("map.nearby.empty.action"), onPress: () => router.navigate("/") }}
        />
      }
    />
  );
}

/** The map tab of a build that cannot show a map. */
export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const { origin, profileQuery, locateDevice, isLocating, fallbackNote } = useMapOrigin();
  const hasLayers = useVisibleLayers().length > 0;

  return (
    <Screen>
      <PageHeader
        title={t("map.nearby.title")}
        actions={
          <>
            <IconButton
              icon="calendar-star"
              label={t("expos.title")}
              onPress={() => router.navigate("/expos")}
            />
            <IconButton
              icon="crosshairs-gps"
              label={t("map.locate")}
              isLoading={isLocating}
              onPress={locateDevice}
            />
          </>
        }
      />
      <View style={styles.controls}>
        <LayerChips />
        {fallbackNote && <Notice tone="info" message={fallbackNote} />}
      </View>
      {hasLayers ? (
        <QueryView query={profileQuery}>
          {(profileLocation) => <NearbyList origin={origin ?? profileLocation} />}
        </QueryView>
      ) : (
        <EmptyState
          illustration="chameleon"
          title={t("map.noLayers.title")}
          message={t("map.noLayers.message")}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
