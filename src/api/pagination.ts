/** Spread these into a generated `…InfiniteOptions()` to page by `nextCursor`. */
export const cursorPagination = {
  // The generated query function merges an object into the request, and sends a string as `cursor`.
  initialPageParam: {} as never,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
  // The generated options declare `select` with an unresolved type, which `data` would inherit.
  select: undefined,
};
