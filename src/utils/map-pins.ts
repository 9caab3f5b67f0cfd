import type { Href } from "expo-router";

import type { MapPin } from "@/api/generated";
import { joinDetails } from "@/utils/join-text";
import { formatListingDistance } from "@/utils/listing";

type PinSubject = { id: string; postcode: string; city: string; distanceKm: number };

const PATHNAMES_BY_LAYER = {
  listings: "/listings/[id]",
  expos: "/expos/[id]",
  breeders: "/users/[id]",
} as const;

export function getPinSubject(pin: MapPin): PinSubject {
  if (pin.layer === "listings") return pin.listing;
  return pin.layer === "expos" ? pin.expo : pin.breeder;
}

export function getPinHref(pin: MapPin): Href {
  return { pathname: PATHNAMES_BY_LAYER[pin.layer], params: { id: getPinSubject(pin).id } };
}

/** "59065 Hamm · 102 km" */
export function formatPinLocation(subject: PinSubject): string {
  return joinDetails(`${subject.postcode} ${subject.city}`, formatListingDistance(subject));
}
