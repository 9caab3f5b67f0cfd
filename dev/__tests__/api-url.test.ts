import { getDevApiUrl } from "../api-url";

test("a phone finds the API on the bundler's host", () => {
  expect(getDevApiUrl("laptop.example:8081")).toBe("http://laptop.example:8000");
});
