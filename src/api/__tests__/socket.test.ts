import { QueryObserver } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";

import { connection$ } from "@/state/connection";
import { endSession, session$ } from "@/state/session";
import { apiMock } from "@/testing/api-mock";
import { startTestSession } from "@/testing/session";
import { socketMock } from "@/testing/socket-mock";

import { getErrorCode, isNetworkError } from "../errors";
import { getAccountOptions } from "../generated/@tanstack/react-query.gen";
import { queryClient } from "../query-client";
import { sendSocketEvent, useSocketConnect, useSocketEvent } from "../socket";

const NEW_TOKENS = { accessToken: "new-access", refreshToken: "new-refresh" };

const sendExampleEvent = () => sendSocketEvent("example" as never, {} as never);
const captureSendError = () => sendExampleEvent().catch((error: unknown) => error);

function enterForeground() {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("active");
}

beforeEach(() => {
  jest.useFakeTimers();
  startTestSession();
});

describe("the connection", () => {
  it("sends the current token on a reconnection", () => {
    socketMock.acceptConnection();
    socketMock.dropConnection();

    session$.assign(NEW_TOKENS);

    expect(socketMock.acceptConnection()).toEqual({ token: "new-access" });
  });

  it("reconnects with a refreshed token after a refusal", async () => {
    apiMock.onPost("/auth/refresh").reply(200, NEW_TOKENS);

    socketMock.refuseConnection(401);
    await jest.advanceTimersByTimeAsync(0);

    expect(socketMock.sockets).toHaveLength(2);
    expect(socketMock.acceptConnection()).toEqual({ token: "new-access" });
  });

  it("waits when the refreshed token is refused too", async () => {
    apiMock.onPost("/auth/refresh").reply(200, NEW_TOKENS);
    socketMock.refuseConnection(401);
    await jest.advanceTimersByTimeAsync(0);

    socketMock.refuseConnection(401);
    await jest.advanceTimersByTimeAsync(0);

    expect(apiMock.history.post).toHaveLength(1);
  });

  it("tries again after a refresh without a response", async () => {
    apiMock.onPost("/auth/refresh").networkError();

    socketMock.refuseConnection(401);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(socketMock.sockets).toHaveLength(2);
  });

  it("tries again after a server error in the handshake", async () => {
    socketMock.refuseConnection(500);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(socketMock.sockets).toHaveLength(2);
  });

  it("ends the session when the server disconnects a revoked sign-in", async () => {
    apiMock.onPost("/auth/refresh").reply(401);
    socketMock.acceptConnection();

    socketMock.dropConnection("io server disconnect");
    await jest.advanceTimersByTimeAsync(0);

    expect(session$.userId.peek()).toBeNull();
  });

  it("reconnects at once in the foreground", () => {
    socketMock.acceptConnection();
    socketMock.dropConnection();

    enterForeground();

    expect(socketMock.sockets.map((socket) => socket.active)).toEqual([false, true]);
  });

  it("closes at sign-out", () => {
    socketMock.acceptConnection();

    endSession();

    expect(socketMock.sockets.map((socket) => socket.active)).toEqual([false]);
  });
});

describe("sendSocketEvent", () => {
  beforeEach(() => void socketMock.acceptConnection());

  it("resolves to the acknowledged result", async () => {
    socketMock.emitWithAck.mockResolvedValue({ data: { id: "message" } });

    expect(await sendExampleEvent()).toEqual({ id: "message" });
  });

  it("rejects with the code of an error acknowledgement", async () => {
    socketMock.emitWithAck.mockResolvedValue({ error: "blocked", status: 403, message: "" });

    expect(getErrorCode(await captureSendError())).toBe("blocked");
  });

  it("rejects with a network error while disconnected", async () => {
    socketMock.dropConnection();

    expect(isNetworkError(await captureSendError())).toBe(true);
  });

  it("replaces a socket that does not acknowledge", async () => {
    socketMock.emitWithAck.mockRejectedValue(new Error("operation has timed out"));

    await captureSendError();

    expect(socketMock.sockets).toHaveLength(2);
  });
});

describe("subscriptions", () => {
  it("passes only the named event to a handler", () => {
    const handler = jest.fn();
    renderHook(() => useSocketEvent("notification:cleared", handler));
    socketMock.acceptConnection();

    socketMock.emitToApp("notification:new", {});
    socketMock.emitToApp("notification:cleared", { notificationIds: [] });

    expect(handler.mock.calls).toEqual([[{ notificationIds: [] }]]);
  });

  it("signals every connection", () => {
    const handler = jest.fn();
    renderHook(() => useSocketConnect(handler));

    socketMock.acceptConnection();
    socketMock.dropConnection();
    socketMock.acceptConnection();

    expect(handler).toHaveBeenCalledTimes(2);
  });
});

describe("after a request without a response", () => {
  async function observeUnansweredQuery() {
    apiMock.onGet("/account").timeoutOnce().onGet("/account").reply(200, { id: "lena" });
    const observer = new QueryObserver(queryClient, getAccountOptions());
    observer.subscribe(jest.fn());
    await jest.advanceTimersByTimeAsync(0);
    return observer;
  }

  it("a connection repeats its query", async () => {
    const observer = await observeUnansweredQuery();

    socketMock.acceptConnection();
    await jest.advanceTimersByTimeAsync(0);

    expect(observer.getCurrentResult().data).toEqual({ id: "lena" });
  });

  it("a heartbeat ends the offline state", async () => {
    socketMock.acceptConnection();
    await observeUnansweredQuery();

    socketMock.sendHeartbeat();

    expect(connection$.isServerReachable.peek()).toBe(true);
  });
});
