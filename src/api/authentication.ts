import { endSession, session$, startSession } from "@/state/session";

import { logout, type Account, type AuthResponse } from "./generated";
import { getAccountQueryKey } from "./generated/@tanstack/react-query.gen";
import { queryClient } from "./query-client";

export function setCachedAccount(account: Account): void {
  queryClient.setQueryData(getAccountQueryKey(), account);
}

export function completeSignIn({ user, accessToken, refreshToken }: AuthResponse): void {
  setCachedAccount(user);
  startSession({ userId: user.id, accessToken, refreshToken });
}

/** Ends the session at once. The revocation on the server is best effort, so it works offline. */
export function signOut(): void {
  const refreshToken = session$.refreshToken.peek();
  endSession();
  if (refreshToken) {
    void logout({ body: { refreshToken }, throwOnError: false });
  }
}
