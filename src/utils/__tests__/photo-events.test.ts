import { formatEventStatus } from "@/utils/photo-events";

const NOW = new Date("2027-01-08T12:00:00Z");

test.each([
  ["2027-01-12T23:00:00Z", "noch 4 Tage"],
  ["2027-01-09T12:00:00Z", "noch 1 Tag"],
  ["2027-01-08T23:00:00Z", "noch 11 Stunden"],
  ["2027-01-08T12:30:00Z", "endet gleich"],
])("an open event that ends at %s reads '%s'", (endsAt, expected) => {
  expect(formatEventStatus({ status: "open", endsAt }, NOW)).toBe(expected);
});
