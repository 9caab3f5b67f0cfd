import { getSpeciesIllustration } from "../species";

test.each([
  ["Python regius", "snake", "snake"],
  ["Morelia spilota", "snake", "carpet-python"],
  ["Morelia viridis", "snake", "tree-python"],
  ["Emys orbicularis", "turtle", "turtle"],
  ["Triturus cristatus", "salamander", "salamander"],
  ["Ambystoma mexicanum", "salamander", "axolotl"],
  ["Pandinus imperator", "other_invertebrate", "scorpion"],
  ["Hymenopus coronatus", "other_invertebrate", "mantis"],
  ["Lissachatina fulica", "other_invertebrate", "terrarium"],
] as const)("%s of the group %s is drawn as %s", (scientificName, group, expectedName) => {
  expect(getSpeciesIllustration({ scientificName, group })).toBe(expectedName);
});
