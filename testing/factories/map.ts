import type { ExpoDetail, MapCluster } from "@/api/generated";

export function createMapCluster(overrides: Partial<MapCluster> = {}): MapCluster {
  return {
    lat: 51,
    lng: 7,
    listingCount: 1,
    expoCount: 0,
    breederCount: 0,
    firstExpoDate: null,
    bounds: { minLat: 51, maxLat: 51, minLng: 7, maxLng: 7 },
    splitZoom: null,
    ...overrides,
  };
}

export function createExpoDetail(overrides: Partial<ExpoDetail> = {}): ExpoDetail {
  return {
    id: "expo-1",
    name: "Musterbörse",
    description: "",
    websiteUrl: "https://boerse.example.com/",
    date: "2027-03-13",
    endDate: "2027-03-13",
    opensAt: "09:30:00",
    closesAt: "16:00:00",
    venue: "Musterhalle",
    street: "Musterweg 1",
    postcode: "59065",
    city: "Hamm",
    lat: 51.69,
    lng: 7.8,
    distanceKm: 102,
    ...overrides,
  };
}
