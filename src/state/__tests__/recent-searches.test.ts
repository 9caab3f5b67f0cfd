import { addRecentSearch, clearRecentSearches } from "@/state/recent-searches";
import { endSession, startSession } from "@/state/session";
import { storage } from "@/state/storage";

function readStoredQueries() {
  return JSON.parse(storage.getString("recent-searches")!).queries;
}

beforeEach(clearRecentSearches);

test("a repeated search moves to the top, whatever its case and padding", () => {
  ["pastel", "Banana", " Pastel "].forEach(addRecentSearch);

  expect(readStoredQueries()).toEqual(["Pastel", "Banana"]);
});

test("a blank search is not stored", () => {
  ["Pastel", "  "].forEach(addRecentSearch);

  expect(readStoredQueries()).toEqual(["Pastel"]);
});

test("the ninth search replaces the oldest", () => {
  [..."123456789"].forEach(addRecentSearch);

  expect(readStoredQueries()).toEqual([..."98765432"]);
});

test("signing out erases the searches", () => {
  startSession({ userId: "own-user", accessToken: "access", refreshToken: "refresh" });
  addRecentSearch("Pastel");

  endSession();

  expect(readStoredQueries()).toEqual([]);
});
