import { useEffect, useEffectEvent } from "react";
import { io, type Socket } from "socket.io-client";

import { connection$ } from "@/state/connection";
import { session$ } from "@/state/session";
import { onForeground } from "@/utils/app-state";

import { getApiUrl } from "./api-url";
import { SocketEventError } from "./errors";
import type { ClientEvents, ErrorAcknowledgement, ServerEvents } from "./generated";
import { refetchUnansweredQueries } from "./query-client";
import { refreshAccessToken } from "./token-refresh";

type Acknowledgement<Result> = { data: Result } | ErrorAcknowledgement;
type EventListener = (eventName: string, payload: unknown) => void;

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const REFUSAL_RETRY_DELAY_MS = 5_000;

const eventListeners = new Set<EventListener>();
const connectListeners = new Set<() => void>();
let currentSocket: Socket | null = null;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

function closeSocket(): void {
  clearTimeout(retryTimer);
  currentSocket?.off().offAny().disconnect();
  currentSocket = null;
}

/** Poor reception ends without a network event, so the socket is the first to notice. */
function handleServerContact(): void {
  connection$.isServerReachable.set(true);
  void refetchUnansweredQueries();
}

/** Replaces the current socket. Socket.IO itself reconnects after a network failure. */
function openSocket({ isTokenRefreshed = false } = {}): void {
  closeSocket();
  if (!session$.userId.peek()) return;

  const socket = io(getApiUrl(), {
    transports: ["websocket"],
    forceNew: true,
    auth: (sendHandshake) => sendHandshake({ token: session$.accessToken.peek() }),
  });
  socket.onAny((eventName: string, payload: unknown) => {
    eventListeners.forEach((listener) => listener(eventName, payload));
  });
  socket.on("connect", () => {
    isTokenRefreshed = false;
    handleServerContact();
    connectListeners.forEach((listener) => listener());
  });
  socket.io.on("ping", handleServerContact);
  socket.on("connect_error", (error: Error & { data?: ErrorAcknowledgement }) => {
    if (error.data?.status === 401 && !isTokenRefreshed) {
      void reopenWithNewToken(socket);
    } else if (!socket.active) {
      scheduleReopening();
    }
  });
  socket.on("disconnect", (reason) => {
    // The server disconnects a revoked sign-in, whose refused refresh then ends the session.
    if (reason === "io server disconnect") void reopenWithNewToken(socket);
  });
  currentSocket = socket;
}

function scheduleReopening(): void {
  retryTimer = setTimeout(() => openSocket(), REFUSAL_RETRY_DELAY_MS);
}

async function reopenWithNewToken(refusedSocket: Socket): Promise<void> {
  try {
    await refreshAccessToken();
    if (currentSocket === refusedSocket) openSocket({ isTokenRefreshed: true });
  } catch {
    if (currentSocket === refusedSocket) scheduleReopening();
  }
}

function reopenIfDisconnected(): void {
  if (!currentSocket?.connected) openSocket();
}

/** Keeps one socket open while someone is signed in. Returns a function that stops it. */
export function startSocket(): () => void {
  openSocket();
  const removeSessionListener = session$.userId.onChange(() => openSocket());
  const removeNetworkListener = connection$.hasNetwork.onChange(() => openSocket());
  const removeForegroundListener = onForeground(reopenIfDisconnected);

  return () => {
    removeSessionListener();
    removeNetworkListener();
    removeForegroundListener();
    closeSocket();
  };
}

/** Resolves to the server's result. Rejects with a `SocketEventError`, at once if disconnected. */
export async function sendSocketEvent<Name extends keyof ClientEvents>(
  eventName: Name,
  payload: ClientEvents[Name]["payload"],
): Promise<ClientEvents[Name]["result"]> {
  const socket = currentSocket;
  if (!socket?.connected) {
    throw new SocketEventError(`Cannot send ${eventName} while the socket is disconnected.`);
  }
  const acknowledgement: Acknowledgement<ClientEvents[Name]["result"]> = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch(() => {
      // After a change of network, a dead socket counts as connected until its heartbeat is due.
      if (socket.connected) openSocket();
      throw new SocketEventError(`The server did not acknowledge ${eventName}.`);
    });
  if ("error" in acknowledgement) {
    const { error: code, status, message, fields } = acknowledgement;
    throw new SocketEventError(message, { status, data: { code, message, fields } });
  }
  return acknowledgement.data;
}

/** Sends an event that is worthless later, such as the typing state, or drops it if disconnected. */
export function sendVolatileEvent<Name extends keyof ClientEvents>(
  eventName: Name,
  payload: ClientEvents[Name]["payload"],
): void {
  if (currentSocket?.connected) currentSocket.emit(eventName, payload);
}

/** Calls `listener` after every connection, the first included. Returns its removal function. */
export function onSocketConnect(listener: () => void): () => void {
  connectListeners.add(listener);
  return () => void connectListeners.delete(listener);
}

/** Calls `handler` after every connection, so that it can refetch what the socket missed. */
export function useSocketConnect(handler: () => void): void {
  const handleConnect = useEffectEvent(handler);
  useEffect(() => onSocketConnect(() => handleConnect()), []);
}

export function useSocketEvent<Name extends keyof ServerEvents>(
  eventName: Name,
  handler: (payload: ServerEvents[Name]) => void,
): void {
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener: EventListener = (receivedName, payload) => {
      if (receivedName === eventName) handleEvent(payload as ServerEvents[Name]);
    };
    eventListeners.add(listener);
    return () => void eventListeners.delete(listener);
  }, [eventName]);
}
