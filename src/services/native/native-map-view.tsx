import Constants from "expo-constants";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { Platform, View } from "react-native";
import MapView, { Marker, type MapStyleElement, type Region } from "react-native-maps";

import { useTheme } from "@/hooks/use-theme";
import { convertLngSpanToZoom, convertZoomToLngSpan, type MapCamera } from "@/utils/map-geometry";

import type { MapMarker, MapViewProps } from "../map-view";

const ANIMATION_DURATION_MS = 350;
const VIEW_TRACKING_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { featureType: "poi", elementType: "labels", stylers: [{ visibility: "off" }] },
];

/** Google Maps crashes the Android app if the build has no API key. Apple Maps needs none. */
export function isNativeMapAvailable(): boolean {
  return Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
}

function convertCameraToRegion({ lat, lng, zoom }: MapCamera, width: number): Region {
  const longitudeDelta = convertZoomToLngSpan(zoom, width);
  // The map fits the whole region, so a flat region lets its width alone decide the zoom.
  return { latitude: lat, longitude: lng, latitudeDelta: longitudeDelta / 10, longitudeDelta };
}

function convertRegionToCamera(region: Region, width: number): MapCamera {
  // The span is negative on Android while the antimeridian is visible.
  const lngSpan = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return {
    lat: region.latitude,
    lng: region.longitude,
    zoom: convertLngSpanToZoom(lngSpan, width),
  };
}

function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  // Android redraws a tracked marker's bitmap, which is only needed until its content is laid out.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsTracking(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Marker
      accessible
      accessibilityRole="button"
      accessibilityLabel={marker.label}
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={isTracking}
      onPress={() => marker.onPress()}
    >
      {/* A marker takes its size from its first native child, which must not be flattened. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

export function NativeMapView({
  size,
  targetCamera,
  insets,
  markers,
  onCameraChange,
}: MapViewProps): ReactElement {
  const colorScheme = useTheme().isDark ? "dark" : "light";
  const mapRef = useRef<MapView>(null);
  const [readyColorScheme, setReadyColorScheme] = useState<string | null>(null);
  const [camera, setCamera] = useState(targetCamera);
  const isReady = readyColorScheme !== null;
  const { width } = size;

  useEffect(() => {
    if (!isReady) return;
    const region = convertCameraToRegion(targetCamera, width);
    mapRef.current?.animateToRegion(region, ANIMATION_DURATION_MS);
  }, [isReady, targetCamera, width]);

  const handleRegionChange = (region: Region) => {
    const newCamera = convertRegionToCamera(region, width);
    setCamera(newCamera);
    onCameraChange(newCamera);
  };

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={colorScheme}
      ref={mapRef}
      style={size}
      userInterfaceStyle={colorScheme}
      customMapStyle={GOOGLE_MAP_STYLE}
      initialRegion={convertCameraToRegion(camera, width)}
      // Android crashes if the padding is set between the layout of a map and its `onMapReady`.
      mapPadding={readyColorScheme === colorScheme ? { ...insets, left: 0, right: 0 } : undefined}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      onMapReady={() => setReadyColorScheme(colorScheme)}
      onRegionChangeComplete={handleRegionChange}
    >
      {markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
