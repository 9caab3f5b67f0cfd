import { Platform } from "react-native";

type Address = { street: string; postcode: string; city: string };

/** Returns the URL that opens the address in the phone's maps app. */
export function buildDirectionsUrl({ street, postcode, city }: Address): string {
  const destination = encodeURIComponent(`${street}, ${postcode} ${city}`);
  return Platform.OS === "android"
    ? `geo:0,0?q=${destination}`
    : `https://maps.apple.com/?daddr=${destination}`;
}
