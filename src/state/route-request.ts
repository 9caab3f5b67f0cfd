import { router, type Href } from "expo-router";
import { useEffect, useState } from "react";

interface PendingRequest<Input, Result> {
  input: Input;
  result: Result | null;
  resolve(result: Result | null): void;
}

interface ActiveRequest<Input, Result> {
  input: Input;
  /** Closes the route and resolves `open` with `result`. */
  complete(result: Result): void;
}

interface RouteRequest<Input, Result> {
  /** Opens the route. Resolves once it has closed, to `null` if it was dismissed. */
  open(input: Input): Promise<Result | null>;
  /** Reads the request inside the route. `null` when the route was opened by a link. */
  useRequest(): ActiveRequest<Input, Result> | null;
}

/** Lets a caller await the result of the picker route at `href`. */
export function createRouteRequest<Input, Result>(href: Href): RouteRequest<Input, Result> {
  let pendingRequest: PendingRequest<Input, Result> | null = null;

  function open(input: Input): Promise<Result | null> {
    if (pendingRequest) {
      return Promise.resolve(null);
    }
    return new Promise((resolve) => {
      pendingRequest = { input, result: null, resolve };
      router.navigate(href);
    });
  }

  function complete(result: Result): void {
    if (pendingRequest?.result === null) {
      pendingRequest.result = result;
      router.back();
    }
  }

  function settleRequest(): void {
    pendingRequest?.resolve(pendingRequest.result);
    pendingRequest = null;
  }

  function getActiveRequest(): ActiveRequest<Input, Result> | null {
    return pendingRequest && { input: pendingRequest.input, complete };
  }

  function useRequest(): ActiveRequest<Input, Result> | null {
    // The React Compiler would hoist the effect callback out of this factory's scope.
    "use no memo";
    const [request] = useState(getActiveRequest);
    useEffect(() => settleRequest, []);
    return request;
  }

  return { open, useRequest };
}
