import {
  convertToContent,
  convertToFormValues,
  createNewSpeciesValues,
} from "../species-form-values";

test("reopening and saving a species changes nothing", () => {
  const species = {
    ...createNewSpeciesValues(),
    group: "snake",
    synonyms: [],
    tradeNames: ["KP", "Royal python"],
    popularityRank: 1,
    incubMinDays: 55,
    incubMaxDays: 65,
  };

  expect(convertToContent(convertToFormValues(species), "snake")).toEqual(species);
});

test("names may be separated by lines, commas or semicolons", () => {
  const values = { ...createNewSpeciesValues(), tradeNames: " KP, Köpy;\n\nBallpython\nKP" };

  expect(convertToContent(values, "snake").tradeNames).toEqual(["KP", "Köpy", "Ballpython"]);
});

test("a live-bearer is saved without its hidden incubation range", () => {
  const values = {
    ...createNewSpeciesValues(),
    reproductionMode: "live_bearing",
    incubMinDays: "55",
  };

  expect(convertToContent(values, "snake").incubMinDays).toBeNull();
});
