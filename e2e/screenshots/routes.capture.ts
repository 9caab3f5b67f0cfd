import { readdirSync } from "node:fs";
import path from "node:path";

import { expect, test } from "@playwright/test";

import { AREAS } from "./areas";

const APP_DIRECTORY = path.join(__dirname, "../../src/app");

/** Converts `(signed-in)/listings/[id]/index.tsx` to `/listings/[id]`. */
function convertFileToRoute(filePath: string): string {
  const segments = filePath.replace(/\.tsx$/, "").split(path.sep);
  return `/${segments.filter((segment) => !/^(\(.+\)|index)$/.test(segment)).join("/")}`;
}

test("every route has a screen entry or a reason to be skipped", () => {
  const coveredRoutes = AREAS.flatMap(({ screens, skipReasonsByRoute = {} }) => [
    ...screens.map(({ route }) => route),
    ...Object.keys(skipReasonsByRoute),
  ]);

  const uncoveredRoutes = readdirSync(APP_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(".tsx") && !filePath.endsWith("_layout.tsx"))
    .map(convertFileToRoute)
    .filter((route) => !coveredRoutes.includes(route));

  expect(uncoveredRoutes).toEqual([]);
});
