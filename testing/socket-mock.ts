import { EventEmitter } from "node:events";

import { startSocket } from "@/api/socket";

type SocketOptions = { auth(sendHandshake: (handshake: unknown) => void): void };

const ANY_EVENT = "*";

class FakeSocket {
  connected = false;
  active = true;
  readonly emitter = new EventEmitter();
  readonly io = new EventEmitter();
  readonly emit = socketMock.emit;
  readonly emitWithAck = socketMock.emitWithAck;

  constructor(readonly options: SocketOptions) {}

  on(eventName: string, listener: () => void) {
    this.emitter.on(eventName, listener);
  }

  onAny(listener: () => void) {
    this.on(ANY_EVENT, listener);
  }

  off() {
    this.emitter.removeAllListeners();
    return this;
  }

  offAny = this.off;

  timeout() {
    return this;
  }

  disconnect() {
    this.connected = false;
    this.active = false;
  }
}

let stopSocket: (() => void) | undefined;
const sockets: FakeSocket[] = [];

function getLatestSocket(): FakeSocket {
  const socket = sockets.at(-1);
  if (!socket) throw new Error("The app has opened no socket. Is a user signed in?");
  return socket;
}

function mockIo(_url: string, options: SocketOptions): FakeSocket {
  sockets.push(new FakeSocket(options));
  return getLatestSocket();
}

/** Simulates the server's side of the app's socket. */
export const socketMock = {
  sockets,
  /** Receives `sendVolatileEvent`. */
  emit: jest.fn(),
  /** Answers `sendSocketEvent`: `socketMock.emitWithAck.mockResolvedValue({ data: message })`. */
  emitWithAck: jest.fn(),

  start(): void {
    stopSocket ??= startSocket();
  },

  /** Accepts the app's connection, and returns its handshake. */
  acceptConnection(): unknown {
    socketMock.start();
    const socket = getLatestSocket();
    let handshake: unknown;
    socket.options.auth((value) => (handshake = value));
    socket.connected = true;
    socket.emitter.emit("connect");
    return handshake;
  },

  refuseConnection(status: number): void {
    socketMock.start();
    getLatestSocket().disconnect();
    getLatestSocket().emitter.emit("connect_error", { data: { status } });
  },

  dropConnection(reason: "transport close" | "io server disconnect" = "transport close"): void {
    getLatestSocket().connected = false;
    getLatestSocket().emitter.emit("disconnect", reason);
  },

  sendHeartbeat(): void {
    getLatestSocket().io.emit("ping");
  },

  emitToApp(eventName: string, payload: unknown): void {
    getLatestSocket().emitter.emit(ANY_EVENT, eventName, payload);
  },
};

beforeEach(() => {
  jest.requireMock("socket.io-client").io.mockImplementation(mockIo);
});

afterEach(() => {
  stopSocket?.();
  stopSocket = undefined;
  sockets.length = 0;
  socketMock.emitWithAck.mockReset();
});
