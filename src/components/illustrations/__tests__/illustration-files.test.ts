import { readFileSync } from "node:fs";

import { SOURCES_BY_NAME } from "../illustration-sources";

// Apple's CoreSVG crashes on `opacity`, so the files use `fill-opacity` and `stroke-opacity`.
const SUPPORTED_MARKUP =
  /^(<(svg|title|path)|(xmlns|width|height|viewBox|id|d|fill(-opacity)?|stroke(-(width|opacity|linecap|linejoin))?)=)$/;
const ARC_WITH_SPACED_FLAGS = /^a[\d.]+ [\d.]+ [-\d.]+ [01] [01] [-\d.]+ [-\d.]+ ?$/i;

function findMatches(pattern: RegExp) {
  return Object.keys(SOURCES_BY_NAME).flatMap((name) => {
    const matches = readFileSync(`assets/illustrations/${name}.svg`, "utf8").match(pattern) ?? [];
    return matches.map((text) => ({ name, text }));
  });
}

test("the files use only markup that the decoders of both platforms support", () => {
  const markup = findMatches(/<[\w:]+|[\w:-]+=/g);

  expect(markup.filter(({ text }) => !SUPPORTED_MARKUP.test(text))).toEqual([]);
});

test("every arc separates its flags by spaces", () => {
  const arcs = findMatches(/(?<=[\d ])a[\d.]+[ ,][^a-z"]*/gi);

  expect(arcs.filter(({ text }) => !ARC_WITH_SPACED_FLAGS.test(text))).toEqual([]);
});
