import { observable } from "@legendapp/state";

export const connection$ = observable({
  hasNetwork: true,
  /** `false` from a request without a response until the next response. */
  isServerReachable: true,
});
