import { useValue } from "@legendapp/state/react";
import { useState } from "react";
import { Keyboard } from "react-native";

import { addRecentSearch, recentSearches$ } from "@/state/recent-searches";

type RecentSearchesResult = {
  queries: string[];
  isVisible: boolean;
  closeSearch: () => void;
  searchFieldProps: { onFocus: () => void; onBlur: () => void };
};

/** Stores `query` when the search field loses focus, and offers the stored ones while it is empty. */
export function useRecentSearches(query: string): RecentSearchesResult {
  const queries = useValue(recentSearches$.queries);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function closeSearch(): void {
    setIsSearchOpen(false);
    Keyboard.dismiss();
  }

  function commitQuery(): void {
    // The list stays open, because the focus may be moving to one of its rows.
    if (query === "") return;
    addRecentSearch(query);
    setIsSearchOpen(false);
  }

  return {
    queries,
    isVisible: isSearchOpen && query === "" && queries.length > 0,
    closeSearch,
    searchFieldProps: { onFocus: () => setIsSearchOpen(true), onBlur: commitQuery },
  };
}
