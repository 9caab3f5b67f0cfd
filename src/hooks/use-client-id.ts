import { randomUUID } from "expo-crypto";
import { useRef } from "react";

type ClientIds = {
  /** Returns the same id for `scope` until it is reset, so that a retry creates no second row. */
  getClientId: (scope?: string) => string;
  /** Call it after a success, if the screen can go on to create another row. */
  resetClientId: (scope?: string) => void;
};

/** Supplies the `clientId` of a screen's create requests. `scope` separates unrelated requests. */
export function useClientId(): ClientIds {
  const idsByScopeRef = useRef(new Map<string, string>());

  return {
    getClientId: (scope = "") => {
      const clientId = idsByScopeRef.current.get(scope) ?? randomUUID();
      idsByScopeRef.current.set(scope, clientId);
      return clientId;
    },
    resetClientId: (scope = "") => void idsByScopeRef.current.delete(scope),
  };
}
