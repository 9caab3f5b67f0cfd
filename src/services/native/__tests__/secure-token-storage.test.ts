import { getItem } from "expo-secure-store";

import { secureTokenStorage } from "../secure-token-storage";

jest.mock("expo-secure-store", () => ({ getItem: jest.fn() }));

test("credentials that cannot be decrypted count as signed out", () => {
  jest.mocked(getItem).mockImplementation(() => {
    throw new Error("Could not decrypt the value.");
  });

  expect(secureTokenStorage.read()).toBeNull();
});
