import { readFileSync } from "fs";

import { createChannel } from "@/testing/factories/community";

import { getChannelIllustration, VARIANTS_BY_ILLUSTRATION } from "../channel-illustrations";

test.each([
  ["frog", "axolotl"],
  ["egg", "egg"],
])("the axolotl channel with the illustration %s shows %s", (illustration, expected) => {
  const channel = createChannel({ germanName: "Axolotl", illustration });

  expect(getChannelIllustration(channel)).toBe(expected);
});

test("every variant belongs to a channel of the product data", () => {
  const csv = readFileSync("server/sonnenplatz/channels/channels.csv", "utf8");

  const columnPairs = Object.entries(VARIANTS_BY_ILLUSTRATION).flatMap(([illustration, variants]) =>
    Object.keys(variants).map((germanName) => `,${illustration},${germanName},`),
  );

  expect(columnPairs.filter((columnPair) => !csv.includes(columnPair))).toEqual([]);
});
