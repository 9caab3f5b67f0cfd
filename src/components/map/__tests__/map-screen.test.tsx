import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { screen } from "expo-router/testing-library";
import { Pressable, Text, View } from "react-native";

import type { MapCluster } from "@/api/generated";
import type { MapViewProps } from "@/services/map-view";
import { mapLayers$ } from "@/state/map-layers";
import { apiMock } from "@/testing/api-mock";
import { createUserSummary } from "@/testing/factories/account";
import { createListingCard } from "@/testing/factories/listings";
import { createExpoDetail, createMapCluster } from "@/testing/factories/map";
import { renderApp } from "@/testing/render-app";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const CLUSTERS_URL = /^\/map\/clusters/;
const LISTING_PIN = {
  layer: "listings",
  listing: createListingCard({ id: "listing-1", title: "Pastel" }),
};
const EXPO_PIN = { layer: "expos", expo: createExpoDetail() };
const BREEDER_PIN = {
  layer: "breeders",
  breeder: { ...createUserSummary(), bio: "", postcode: "53111", city: "Bonn", distanceKm: 24 },
};

function TestMapView({ targetCamera: { lat, lng, zoom }, markers }: MapViewProps) {
  return (
    <View>
      <Text>{`camera ${lat} ${lng} ${zoom}`}</Text>
      {markers.map(({ id, label, onPress }) => (
        <Pressable key={id} role="button" aria-label={label} onPress={onPress} />
      ))}
    </View>
  );
}

function mockPins(items: object[]) {
  apiMock.onGet(/^\/map\/pins/).reply(200, { items, nextCursor: null });
}

async function renderMap(clusters: MapCluster[], status = 200) {
  apiMock.onGet(CLUSTERS_URL).reply(status, clusters);
  await renderApp("/map", { services: { MapView: TestMapView } });
  const layout = { width: 390, height: 760 };
  fireEvent(await screen.findByTestId("map-frame"), "layout", { nativeEvent: { layout } });
}

beforeEach(() => {
  mapLayers$.set({ listings: true, expos: true, breeders: true });
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: false } as never);
  apiMock
    .onGet("/postcodes/50667")
    .reply(200, { postcode: "50667", city: "Köln", lat: 50.94, lng: 6.96 });
});

test("starts at the profile's postcode when the location is denied", async () => {
  await renderMap([]);

  expect(await screen.findByText("camera 50.94 6.96 7.5")).toBeOnTheScreen();
});

test("starts at the device's location when it is granted", async () => {
  const dresden = { postcode: "01067", city: "Dresden", lat: 51.06, lng: 13.72 };
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest
    .mocked(getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: 51.061, longitude: 13.719 } } as never);
  apiMock.onGet(/^\/postcodes\/(nearest|01067)/).reply(200, dresden);

  await renderMap([]);

  expect(await screen.findByText("camera 51.06 13.72 7.5")).toBeOnTheScreen();
});

test("a late location does not move a map that the user has dragged", async () => {
  const dresden = { postcode: "01067", city: "Dresden", lat: 51.06, lng: 13.72 };
  const position = { coords: { latitude: 51.061, longitude: 13.719 } };
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest
    .mocked(getCurrentPositionAsync)
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000, position)));
  apiMock.onGet(/^\/postcodes\/(nearest|01067)/).reply(200, dresden);
  await renderMap([]);

  fireEvent(await screen.findByText("camera 50.94 6.96 7.5"), "touchMove");
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await waitFor(() =>
    expect(apiMock.history.get.map(({ url }) => url)).toContain("/postcodes/01067"),
  );
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByText("camera 50.94 6.96 7.5")).toBeOnTheScreen();
});

test("zooms into a cluster that can split", async () => {
  const bounds = { minLat: 50, maxLat: 52, minLng: 7, maxLng: 9 };
  await renderMap([createMapCluster({ listingCount: 12, expoCount: 1, bounds, splitZoom: 9 })]);

  fireEvent.press(await screen.findByRole("button", { name: "12 Anzeigen, 1 Börse" }));

  expect(await screen.findByText("camera 51 8 9")).toBeOnTheScreen();
});

test("lists the pins that share one center", async () => {
  mockPins([EXPO_PIN, LISTING_PIN]);
  await renderMap([createMapCluster({ expoCount: 1 })]);

  fireEvent.press(await screen.findByRole("button", { name: "1 Anzeige, 1 Börse" }));

  expect(await screen.findByText("Musterbörse")).toBeOnTheScreen();
  expect(screen.getByText("Pastel")).toBeOnTheScreen();
});

test.each([
  ["/listings/listing-1", LISTING_PIN, "Anzeige ansehen"],
  ["/expos/expo-1", EXPO_PIN, "Börse ansehen"],
  ["/users/other-user", BREEDER_PIN, "Profil ansehen"],
])("a pin's preview leads to %s", async (pathname, pin, buttonName) => {
  mockPins([pin]);
  await renderApp("/half-sheets/map-pins?minLat=51&maxLat=51&minLng=7&maxLng=7");

  fireEvent.press(await screen.findByRole("button", { name: buttonName }));

  await waitFor(() => expect(screen).toHavePathname(pathname));
});

test("requests only the layers that are switched on", async () => {
  await renderMap([]);

  fireEvent.press(screen.getByRole("checkbox", { name: "Anzeigen" }));

  await waitFor(() =>
    expect(apiMock.history.get.at(-1)?.url).toMatch(/zoom=[\d.]+&layer=expos&layer=breeders$/),
  );
});

test("shows no marker once every layer is switched off", async () => {
  await renderMap([createMapCluster()]);
  await screen.findByRole("button", { name: "1 Anzeige" });

  for (const name of ["Anzeigen", "Börsen", "Züchter"]) {
    fireEvent.press(screen.getByRole("checkbox", { name }));
  }

  expect(screen.queryByRole("button", { name: "1 Anzeige" })).toBeNull();
});

test("loads the markers on retry after a failure", async () => {
  await renderMap([], 429);
  await screen.findByText("camera 50.94 6.96 7.5");
  const retryButton = await screen.findByRole("button", { name: /versuchen/ });
  apiMock.onGet(CLUSTERS_URL).reply(200, [createMapCluster()]);

  fireEvent.press(retryButton);

  expect(await screen.findByRole("button", { name: "1 Anzeige" })).toBeOnTheScreen();
});

test("lists the nearby pins in a build without a map", async () => {
  mockPins([BREEDER_PIN, LISTING_PIN]);

  await renderApp("/map", { services: { MapView: null } });

  expect(await screen.findByText("Pastel")).toBeOnTheScreen();
  expect(screen.getByText("Rund um Köln")).toBeOnTheScreen();
});

test("opens the expo dates while their layer is switched off", async () => {
  mapLayers$.expos.set(false);
  await renderMap([]);

  fireEvent.press(screen.getByRole("button", { name: "Börsentermine" }));

  expect(await screen.findByRole("heading", { name: "Börsentermine" })).toBeOnTheScreen();
});
