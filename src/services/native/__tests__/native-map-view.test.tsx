import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform, Text, useColorScheme } from "react-native";
import MapView, { Marker } from "react-native-maps";

import type { MapViewProps } from "../../map-view";
import { isNativeMapAvailable, NativeMapView } from "../native-map-view";

const mockAnimateToRegion = jest.fn();

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock("react-native-maps", () => {
  const { Component } = jest.requireActual("react");
  class MockMapView extends Component {
    animateToRegion = mockAnimateToRegion;
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MockMapView, Marker: "Marker" };
});

// At this width, the longitude span is 360 / 2^zoom.
const SIZE = { width: 256, height: 500 };
const REGION_AT_ZOOM_4 = { latitude: 48, longitude: 11, latitudeDelta: 28, longitudeDelta: 22.5 };
const MARKER = {
  id: "1",
  lat: 51,
  lng: 7,
  label: "3 Anzeigen",
  content: <Text>3</Text>,
  onPress: jest.fn(),
};
const PROPS: MapViewProps = {
  size: SIZE,
  targetCamera: { lat: 51, lng: 7, zoom: 3 },
  insets: { top: 0, bottom: 0 },
  markers: [MARKER],
  onCameraChange: jest.fn(),
};

function getMap() {
  return screen.UNSAFE_getByType(MapView);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useColorScheme).mockReturnValue("light");
  render(<NativeMapView {...PROPS} />);
});

test("starts at the target camera", () => {
  expect(getMap().props.initialRegion).toMatchObject({
    latitude: 51,
    longitude: 7,
    longitudeDelta: 45,
  });
});

test("reports a completed movement as a camera", () => {
  fireEvent(getMap(), "regionChangeComplete", REGION_AT_ZOOM_4);

  expect(PROPS.onCameraChange).toHaveBeenCalledWith({ lat: 48, lng: 11, zoom: 4 });
});

test("reports a valid zoom across the antimeridian", () => {
  fireEvent(getMap(), "regionChangeComplete", { ...REGION_AT_ZOOM_4, longitudeDelta: -337.5 });

  expect(PROPS.onCameraChange).toHaveBeenCalledWith(expect.objectContaining({ zoom: 4 }));
});

test("defers a new target until the map is ready", () => {
  screen.rerender(<NativeMapView {...PROPS} targetCamera={{ lat: 48, lng: 11, zoom: 4 }} />);
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireEvent(getMap(), "mapReady");

  expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({
    latitude: 48,
    longitudeDelta: 22.5,
  });
});

test("stays where the user moved it when the markers change", () => {
  fireEvent(getMap(), "mapReady");
  mockAnimateToRegion.mockClear();

  fireEvent(getMap(), "regionChangeComplete", REGION_AT_ZOOM_4);
  screen.rerender(<NativeMapView {...PROPS} markers={[]} />);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test("recreates the map at its last position for the dark style", () => {
  const lightMap = getMap().instance;
  fireEvent(getMap(), "regionChangeComplete", REGION_AT_ZOOM_4);

  jest.mocked(useColorScheme).mockReturnValue("dark");
  screen.rerender(<NativeMapView {...PROPS} />);

  expect(getMap().instance).not.toBe(lightMap);
  expect(getMap().props).toMatchObject({
    userInterfaceStyle: "dark",
    initialRegion: { latitude: 48 },
  });
});

test("sets no padding until the map is ready", () => {
  expect(getMap().props.mapPadding).toBeUndefined();

  fireEvent(getMap(), "mapReady");

  expect(getMap().props.mapPadding).toMatchObject(PROPS.insets);
});

test("sets no padding on a recreated map that is not ready", () => {
  fireEvent(getMap(), "mapReady");

  jest.mocked(useColorScheme).mockReturnValue("dark");
  screen.rerender(<NativeMapView {...PROPS} />);

  expect(getMap().props.mapPadding).toBeUndefined();
});

test("centers a marker on its coordinates", () => {
  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    coordinate: { latitude: 51, longitude: 7 },
    anchor: { x: 0.5, y: 0.5 },
  });
});

test("passes a press to its marker", () => {
  fireEvent.press(screen.getByRole("button", { name: "3 Anzeigen" }));

  expect(MARKER.onPress).toHaveBeenCalledTimes(1);
});

test("tracks a marker's view only while it is first drawn", () => {
  expect(screen.getByRole("button")).toHaveProp("tracksViewChanges", true);

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByRole("button")).toHaveProp("tracksViewChanges", false);
});

test.each([
  [true, true],
  [false, Platform.OS === "ios"],
])("with hasGoogleMapsApiKey %s, availability is %s", (hasGoogleMapsApiKey, expected) => {
  Constants.expoConfig!.extra = { hasGoogleMapsApiKey };

  expect(isNativeMapAvailable()).toBe(expected);
});
