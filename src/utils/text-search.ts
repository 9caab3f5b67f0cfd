const SORT_KEY_DIGIT_COUNT = 10;

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replaceAll("ß", "ss")
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");
}

function foldDigraphs(text: string): string {
  return text.replace(/([aou])e/g, "$1");
}

/** Whether `text` contains every word of `query`, treating ö, oe and o alike. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeText(text);
  const foldedText = foldDigraphs(normalizedText);
  return normalizeText(query)
    .split(/\s+/)
    .every((token) => normalizedText.includes(token) || foldedText.includes(foldDigraphs(token)));
}

export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Sorts "Rack 2" before "Rack 10", and "Ä" with "A". `Intl.Collator` is slow on Hermes. */
export function sortByText<Item>(items: Item[], getText: (item: Item) => string): Item[] {
  const padDigits = (digits: string) => digits.padStart(SORT_KEY_DIGIT_COUNT, "0");
  return items
    .map((item) => ({ item, key: normalizeText(getText(item)).replace(/\d+/g, padDigits) }))
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(({ item }) => item);
}
