import { createAnimal } from "@/testing/factories/animals";

import { animalSnapshots$, saveSnapshots } from "../animal-snapshots";
import { endSession, restoreSession, session$, startSession } from "../session";

const CREDENTIALS = { userId: "lena", accessToken: "access", refreshToken: "refresh" };

function restoreFrom(storedValue: string | null) {
  const tokenStorage = { read: () => storedValue, write: jest.fn(), clear: jest.fn() };
  restoreSession(tokenStorage);
  return tokenStorage;
}

beforeEach(endSession);

test("stored credentials start a session", () => {
  restoreFrom(JSON.stringify(CREDENTIALS));

  expect(session$.peek()).toEqual(CREDENTIALS);
});

test("a sign-in stores the credentials", () => {
  const tokenStorage = restoreFrom(null);

  startSession(CREDENTIALS);

  expect(tokenStorage.write).toHaveBeenCalledWith(JSON.stringify(CREDENTIALS));
});

test("a sign-out clears the credentials", () => {
  const tokenStorage = restoreFrom(JSON.stringify(CREDENTIALS));

  endSession();

  expect(tokenStorage.clear).toHaveBeenCalledTimes(1);
});

test("a start with credentials keeps the stored animals", () => {
  saveSnapshots([createAnimal()]);

  restoreFrom(JSON.stringify(CREDENTIALS));

  expect(animalSnapshots$.peek()).toHaveLength(1);
});

test("a start without credentials discards the previous user's animals", () => {
  saveSnapshots([createAnimal()]);

  restoreFrom(null);

  expect(animalSnapshots$.peek()).toEqual([]);
});
