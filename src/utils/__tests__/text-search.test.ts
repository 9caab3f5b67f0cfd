import { matchesQuery, sortByText } from "../text-search";

test.each(["python", "Koenigspython", "konigs", " KÖNIG  nala "])(
  "%j finds a Königspython",
  (query) => {
    expect(matchesQuery("Nala Königspython", query)).toBe(true);
  },
);

test.each(["%", "_", ".*"])("%j is text, not a wildcard", (query) => {
  expect(matchesQuery("Nala Königspython", query)).toBe(false);
});

test("numbers in names sort by value", () => {
  expect(sortByText(["Rack 10", "rack 2"], String)).toEqual(["rack 2", "Rack 10"]);
});

test("umlauts sort with their base letter", () => {
  expect(sortByText(["Zora", "Ötzi", "Balu"], String)).toEqual(["Balu", "Ötzi", "Zora"]);
});
