import { observable } from "@legendapp/state";

import type { TokenStorage } from "@/services/token-storage";

interface Credentials {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

type Session = { [Key in keyof Credentials]: string | null };

function createEmptySession(): Session {
  return { userId: null, accessToken: null, refreshToken: null };
}

/** All properties are `null` while signed out. */
export const session$ = observable<Session>(createEmptySession());

const sessionEndListeners: (() => void)[] = [];

function notifySessionEnd(): void {
  sessionEndListeners.forEach((listener) => listener());
}

session$.userId.onChange(({ getPrevious }) => {
  if (getPrevious()) notifySessionEnd();
});

/** Loads the stored credentials and keeps `tokenStorage` in sync with later changes. */
export function restoreSession(tokenStorage: TokenStorage): void {
  const storedCredentials = tokenStorage.read();
  if (storedCredentials) {
    session$.set(JSON.parse(storedCredentials) as Credentials);
  } else {
    // A restored backup or a reset keystore has a user's data but not their credentials.
    notifySessionEnd();
  }
  session$.onChange(({ value }) => {
    if (value.userId) {
      tokenStorage.write(JSON.stringify(value));
    } else {
      tokenStorage.clear();
    }
  });
}

export function startSession(credentials: Credentials): void {
  session$.set({ ...credentials });
}

export function endSession(): void {
  session$.set(createEmptySession());
}

/** The latest user whose account turned out to be deleted. */
export const deletedUserId$ = observable<string | null>(null);

export function endDeletedAccountSession(): void {
  const userId = session$.userId.peek();
  endSession();
  deletedUserId$.set(userId);
}

/** Registers a `listener` that discards state belonging to the user who signed out. */
export function onSessionEnd(listener: () => void): void {
  sessionEndListeners.push(listener);
}
