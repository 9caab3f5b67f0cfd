import { endDeletedAccountSession, endSession, session$ } from "@/state/session";

import { getErrorCode, getErrorStatus } from "./errors";
import { refreshTokens } from "./generated";

let pendingRefresh: Promise<void> | null = null;

async function requestTokens(): Promise<void> {
  const refreshToken = session$.refreshToken.peek();
  if (!refreshToken) {
    throw new Error("Cannot refresh the access token while signed out.");
  }
  try {
    const { data: tokens } = await refreshTokens({ body: { refreshToken } });
    session$.assign(tokens);
  } catch (error) {
    if (getErrorCode(error) === "account_deleted") {
      endDeletedAccountSession();
    } else if (getErrorStatus(error) === 401) {
      endSession();
    }
    throw error;
  }
}

/** Concurrent callers share one request. Only a 401 ends the session; other errors keep it. */
export function refreshAccessToken(): Promise<void> {
  pendingRefresh ??= requestTokens().finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}
