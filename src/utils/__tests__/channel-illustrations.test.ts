import { readFileSync } from "fs";

import { createChannel } from "@/testing/factories/community";

import { getChannelIllustration, VARIANTS_BY_ILLUSTRATION } from "../channel-illustrations";

test.each([
  ["frog", "axolotl"],
  ["egg", "egg"],
])("the axolotl channel with the illustration %s shows %s", (illustration, expected) => {
  const channel = createChannel({ key: "axolotls", illustration });

  expect(getChannelIllustration(channel)).toBe(expected);
});

test("a renamed channel keeps its variant", () => {
  const channel = createChannel({ key: "corn-snakes", germanName: "Pantherophis" });

  expect(getChannelIllustration(channel)).toBe("corn-snake");
});

test("every variant belongs to a channel of the product data", () => {
  const bundledChannels = readFileSync("server/sonnenplatz/channels/channels.csv", "utf8")
    .split("\n")
    .map((line) => line.split(","))
    .map(([key, , illustration]) => ({ key, illustration }));

  const variantChannels = Object.entries(VARIANTS_BY_ILLUSTRATION).flatMap(
    ([illustration, variants]) => Object.keys(variants).map((key) => ({ key, illustration })),
  );

  expect(bundledChannels).toEqual(expect.arrayContaining(variantChannels));
});
