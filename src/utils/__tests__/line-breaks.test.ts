import { readFileSync } from "node:fs";

import { de } from "@/i18n/locales/de";

import { insertNoBreakSpaces, insertSoftHyphens } from "../line-breaks";

const MAX_UNBREAKABLE_LENGTH = 14;

function findUnbreakableParts(text: string) {
  const parts = insertSoftHyphens(text, 0).match(/\p{L}+/gu);
  return parts.filter((part) => part.length > MAX_UNBREAKABLE_LENGTH);
}

test.each([
  ["Königspython", "Königs-python"],
  ["Breitrandschildkröte", "Breitrand-schild-kröte"],
  ["Meldepflicht", "Melde-pflicht"],
  ["Eidechsenzucht", "Eidechsen-zucht"],
  ["Dein Herkunftsnachweis ist fertig.", "Dein Herkunfts-nachweis ist fertig."],
])("%s breaks as %s", (text, expected) => {
  expect(insertSoftHyphens(text, 12).replaceAll("\u00AD", "-")).toBe(expected);
});

test("a word below minWordLength stays whole", () => {
  expect(insertSoftHyphens("Kornnatter", 12)).toBe("Kornnatter");
});

test("every long word of the German texts can break", () => {
  const messages = JSON.stringify(de).replace(/"\w+":|{{.+?}}|\\n/g, " ");

  expect(findUnbreakableParts(messages)).toEqual([]);
});

test("every long German species name can break", () => {
  const rows = readFileSync("server/sonnenplatz/species/species.csv", "utf8").split("\n");
  const germanNames = rows.map((row) => row.split(",")[2]);

  expect(findUnbreakableParts(germanNames.join(" "))).toEqual([]);
});

test.each([
  ["5. Januar – 20. Januar", "5._Januar – 20._Januar"],
  ["Clown · 5 Jahre", "Clown_· 5_Jahre"],
  ["seit 2024 dabei", "seit 2024 dabei"],
])("%s is bound as %s", (text, expected) => {
  expect(insertNoBreakSpaces(text).replaceAll("\u00A0", "_")).toBe(expected);
});
