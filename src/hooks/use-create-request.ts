import { useRef } from "react";

import { useClientId } from "@/hooks/use-client-id";

type CreateRequest<Content, Row, UpdatedRow> = {
  content: Content;
  /** A value that `update` cannot change, such as the row's parent. Each has its own `clientId`. */
  scope?: string;
  create: (body: Content & { clientId: string }) => Promise<{ data: Row }>;
  /**
   * Writes `content` to the row of an earlier attempt. Omit it if rows are immutable: changed
   * content then gets a new `clientId`, so that the server stores it or refuses it as a duplicate.
   */
  update?: (row: Row) => Promise<{ data: UpdatedRow }>;
};

type CreateRequestResult = {
  sendCreate: <Content extends object, Row, UpdatedRow = Row>(
    request: CreateRequest<Content, Row, UpdatedRow>,
  ) => Promise<{ data: Row | UpdatedRow }>;
  /** Call it after a success, if the form can go on to create another row. */
  resetCreate: () => void;
};

/**
 * Sends a form's create request. After a lost response, the server answers a retry with the row of
 * the first attempt; this hook ensures that an edit made in between is not dropped.
 */
export function useCreateRequest(): CreateRequestResult {
  const { getClientId, resetClientId } = useClientId();
  const attemptsRef = useRef<{ scope: string; json: string }[]>([]);

  return {
    sendCreate: async ({ content, scope = "", create, update }) => {
      const json = JSON.stringify(content);
      const attempt = { scope: update ? scope : json, json };
      attemptsRef.current.push(attempt);
      const response = await create({ ...content, clientId: getClientId(attempt.scope) });
      const mayBeOutdated = attemptsRef.current.some(
        (other) => other.scope === attempt.scope && other.json !== json,
      );
      return update && mayBeOutdated ? update(response.data) : response;
    },
    resetCreate: () => {
      for (const { scope } of attemptsRef.current) resetClientId(scope);
      attemptsRef.current = [];
    },
  };
}
