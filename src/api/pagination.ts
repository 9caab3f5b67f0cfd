import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";

export type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

/** Spread these into a generated `…InfiniteOptions()` to page by `nextCursor`. */
export const cursorPagination = {
  // The generated query function merges an object into the request, and sends a string as `cursor`.
  initialPageParam: {} as never,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
  // The generated options declare `select` with an unresolved type, which `data` would inherit.
  select: undefined,
};

export function flattenPages<Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Fetches the next page of `query` if it has one, after a running refetch. */
export async function fetchNextPage(
  query: UseInfiniteQueryResult<unknown, unknown>,
): Promise<void> {
  if (!query.hasNextPage) return;
  // Without `cancelRefetch`, a call during a refetch only waits for that refetch.
  if (query.isRefetching) await query.fetchNextPage({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}
