import { onSessionEnd } from "./session";
import { createPersistedObservable } from "./storage";

const MAX_QUERY_COUNT = 8;

/** The signed-in user's search texts in the market, newest first. */
export const recentSearches$ = createPersistedObservable<{ queries: string[] }>("recent-searches", {
  queries: [],
});

function listOtherQueries(query: string): string[] {
  return recentSearches$.queries
    .peek()
    .filter((storedQuery) => storedQuery.toLowerCase() !== query.toLowerCase());
}

export function addRecentSearch(text: string): void {
  const query = text.trim();
  if (query === "") return;
  recentSearches$.queries.set([query, ...listOtherQueries(query)].slice(0, MAX_QUERY_COUNT));
}

export function removeRecentSearch(query: string): void {
  recentSearches$.queries.set(listOtherQueries(query));
}

export function clearRecentSearches(): void {
  recentSearches$.queries.set([]);
}

onSessionEnd(clearRecentSearches);
