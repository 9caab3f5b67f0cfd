import { ErrorCode } from "@/api/generated";

import { de } from "../locales/de";
import { en } from "../locales/en";

function listMessages(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    listMessages(messages).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

test("English has the keys and placeholders of German", () => {
  expect(getPlaceholdersByKey(en)).toEqual(getPlaceholdersByKey(de));
});

test("every error code of the server has a message", () => {
  expect(Object.values(ErrorCode).filter((code) => !(code in de.errors))).toEqual([]);
});
