import { createAnimal } from "@/testing/factories/animals";
import { resolveShareLink } from "@/utils/share-links";

const API_URL = "https://sonnenplatz.example";

test.each(["", "/", "?utm_source=chat", "\n"])(
  "a pedigree link ending in %j resolves",
  (suffix) => {
    expect(resolveShareLink(`${API_URL}/share/pedigree/a-B_9${suffix}`, API_URL)).toEqual({
      pathname: "/share/pedigree/[token]",
      params: { token: "a-B_9" },
    });
  },
);

test("a listing link resolves to the listing", () => {
  expect(resolveShareLink(`${API_URL}/share/listing/42`, API_URL)).toEqual({
    pathname: "/listings/[id]",
    params: { id: "42" },
  });
});

test.each([
  "WIFI:S:Keller;;",
  "https://other.example/share/pedigree/abc",
  "http://sonnenplatz.example/share/pedigree/abc",
  `${API_URL}.other.example/share/pedigree/abc`,
  `${API_URL}@other.example/share/pedigree/abc`,
  `${API_URL}/reset-password/abc`,
  `${API_URL}/share/unknown/abc`,
  `${API_URL}/share/pedigree/../../account`,
])("%s is refused", (text) => {
  expect(resolveShareLink(text, API_URL)).toBeNull();
});

test("the pedigree link of an own animal resolves to its profile", () => {
  const animal = createAnimal({ shareToken: "abc" });

  const href = resolveShareLink(`${API_URL}/share/pedigree/abc`, API_URL, [animal]);

  expect(href).toEqual({ pathname: "/animals/[id]", params: { id: animal.id } });
});
