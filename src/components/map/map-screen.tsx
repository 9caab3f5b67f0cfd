import { useIsFocused } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/ui/screen";
import { useLayoutSize } from "@/hooks/media/use-layout-size";
import { useServices } from "@/services/services-context";

import { ClusterMap } from "./cluster-map";
import { NearbyScreen } from "./nearby-screen";

export function MapScreen(): ReactElement | null {
  const { MapView } = useServices();
  const { size, onLayout } = useLayoutSize();
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);

  // Native tabs mount at launch, but the location prompt belongs to the first visit of this tab.
  if (!wasFocused) return null;
  if (!MapView) return <NearbyScreen />;

  return (
    <Screen edges={[]}>
      <View testID="map-frame" onLayout={onLayout} style={styles.map}>
        {size && <ClusterMap MapView={MapView} size={size} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
});
