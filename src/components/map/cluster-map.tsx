import { router } from "expo-router";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { floatingShadow, radii, sizes, spacing } from "@/constants/theme";
import { useMapCamera } from "@/hooks/map/use-map-camera";
import { useMapClusters } from "@/hooks/map/use-map-clusters";
import { useMapOrigin } from "@/hooks/map/use-map-origin";
import { useNextExpo } from "@/hooks/map/use-next-expo";
import { useLayoutSize } from "@/hooks/media/use-layout-size";
import type { MapMarker, MapViewProps } from "@/services/map-view";
import type { Size } from "@/utils/crop-geometry";
import { describeCluster } from "@/utils/map-layers";

import { ClusterMarker } from "./cluster-marker";
import { LayerChips } from "./layer-chips";
import { MapStatus } from "./map-status";
import { NextExpoCard } from "./next-expo-card";

type ClusterMapProps = { MapView: ComponentType<MapViewProps>; size: Size };

export function ClusterMap({ MapView, size }: ClusterMapProps): ReactElement {
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();
  const { size: footerSize, onLayout: onFooterLayout } = useLayoutSize();
  const top = safeArea.top + spacing.sm;
  const bottom = safeArea.bottom + spacing.md;
  const insets = { top: top + sizes.touchTarget, bottom: bottom + (footerSize?.height ?? 0) };
  const visibleSize = { width: size.width, height: size.height - insets.top - insets.bottom };

  const { origin, locateDevice, isLocating, fallbackNote, dismissFallbackNote } = useMapOrigin();
  const {
    camera,
    targetCamera,
    onCameraChange,
    moveCamera,
    stopFollowing,
    showOrigin,
    showCountry,
  } = useMapCamera(origin, visibleSize);
  const { query, hasLayers, clusters, openCluster } = useMapClusters(camera, size, moveCamera);
  const nextExpo = useNextExpo();

  const markers = clusters.map((cluster): MapMarker => {
    const { lat, lng, firstExpoDate } = cluster;
    const label = describeCluster(cluster);
    return {
      id: [lat, lng, label, firstExpoDate].join(),
      lat,
      lng,
      label,
      content: <ClusterMarker cluster={cluster} />,
      onPress: () => openCluster(cluster),
    };
  });

  return (
    <>
      <View onTouchMove={stopFollowing}>
        <MapView
          size={size}
          targetCamera={targetCamera}
          insets={insets}
          markers={markers}
          onCameraChange={onCameraChange}
        />
      </View>
      <View style={[styles.overlay, { top }]}>
        <LayerChips />
        <MapStatus query={query} hasLayers={hasLayers} />
        {fallbackNote && (
          <Notice
            tone="info"
            message={fallbackNote}
            action={{ label: t("ui.close"), onPress: dismissFallbackNote }}
          />
        )}
      </View>
      <View onLayout={onFooterLayout} style={[styles.overlay, { bottom }]}>
        <View style={styles.buttons}>
          <Button
            isCompact
            variant="secondary"
            icon="calendar-star"
            label={t("expos.title")}
            onPress={() => router.navigate("/expos")}
            style={[styles.button, styles.calendarButton]}
          />
          <IconButton
            icon="arrow-expand-all"
            label={t("map.showCountry")}
            onPress={showCountry}
            style={styles.button}
          />
          <IconButton
            icon="crosshairs-gps"
            label={t("map.locate")}
            isLoading={isLocating}
            onPress={() => {
              showOrigin();
              locateDevice();
            }}
            style={styles.button}
          />
        </View>
        {nextExpo && <NextExpoCard expo={nextExpo} style={styles.card} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: 0,
    right: 0,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    pointerEvents: "box-none",
  },
  buttons: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  calendarButton: { flexShrink: 1, marginRight: "auto" },
  button: { borderRadius: radii.pill, boxShadow: floatingShadow },
  card: { boxShadow: floatingShadow },
});
