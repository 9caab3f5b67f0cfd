import { act, renderHook } from "@testing-library/react-native";

import { SocketEventError } from "@/api/errors";
import { createTestServices } from "@/testing/create-test-services";
import { startTestOutbox } from "@/testing/outbox";
import { startTestSession } from "@/testing/session";

import { connection$ } from "../connection";
import {
  discardWrite,
  editWrite,
  enqueueWrite,
  enqueueWrites,
  retryWrite,
  usePendingWrites,
  type WriteKind,
} from "../outbox";
import { outboxEntries$ } from "../outbox-store";
import { endSession } from "../session";
import { storage } from "../storage";

const NETWORK_ERROR = new SocketEventError("No acknowledgement");

const createRow = jest.fn();
const cacheRow = jest.fn();
/** The payload "a2" is the second write of the queue "a". */
const kind: WriteKind<string, string> = {
  name: "note",
  getQueueKey: (payload) => payload.charAt(0),
  createRow,
  updateRow: jest.fn(async (_row, entry) => entry.payload),
  deleteRow: jest.fn(),
  cacheRow,
  releaseFiles: jest.fn(),
};

function createRefusal(status: number) {
  return new SocketEventError("Refused", { status, data: { code: "forbidden", message: "" } });
}

function acceptWrites() {
  createRow.mockReset().mockImplementation(async (entry) => entry.payload);
}

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getDeliveredRows = () => cacheRow.mock.calls.map(([row]) => row);

async function enqueueOfflineWrite(payload: string) {
  createRow.mockRejectedValue(NETWORK_ERROR);
  const clientId = enqueueWrite(kind, payload);
  await advanceTime();
  acceptWrites();
  return clientId;
}

beforeEach(() => {
  jest.useFakeTimers();
  acceptWrites();
  startTestSession("lena");
  startTestOutbox([kind]);
});

describe("sending", () => {
  it("stores an entry before its first attempt", async () => {
    createRow.mockImplementation(async () => storage.getString("outbox:lena"));

    enqueueWrite(kind, "a1");
    await advanceTime();

    expect(JSON.parse(getDeliveredRows()[0])).toMatchObject({
      version: 1,
      entries: [{ payload: "a1" }],
    });
  });

  it("shows an entry until its row is cached", async () => {
    cacheRow.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 100)));
    const { result } = renderHook(() => usePendingWrites(kind, "a"));

    act(() => void enqueueWrite(kind, "a1"));
    await act(() => advanceTime(99));
    expect(result.current).toHaveLength(1);

    await act(() => advanceTime(1));
    expect(result.current).toEqual([]);
  });

  it("does not rerender a subscriber of another kind", async () => {
    const useOtherWrites = jest.fn(() => usePendingWrites({ ...kind, name: "other" }));
    renderHook(useOtherWrites);

    act(() => enqueueWrites(kind, ["a1", "b1"]));
    await act(() => advanceTime());

    expect(useOtherWrites).toHaveBeenCalledTimes(1);
  });

  it("lets a slow entry delay only its own queue", async () => {
    createRow.mockReturnValueOnce(new Promise(() => undefined));

    enqueueWrites(kind, ["a1", "a2", "b1"]);
    await advanceTime();

    expect(getDeliveredRows()).toEqual(["b1"]);
  });

  it("frees the files of a delivered entry", async () => {
    enqueueWrite(kind, "a1");
    await advanceTime();

    expect(kind.releaseFiles).toHaveBeenCalledTimes(1);
  });

  it("sends at once when the network returns", async () => {
    connection$.hasNetwork.set(false);
    await enqueueOfflineWrite("a1");

    connection$.hasNetwork.set(true);
    await advanceTime();

    expect(getDeliveredRows()).toEqual(["a1"]);
  });
});

describe("a batch for 150 queues", () => {
  const payloads = Array.from({ length: 150 }, (_, index) => String.fromCharCode(256 + index));

  it("is delivered completely", async () => {
    enqueueWrites(kind, payloads);
    await advanceTime();

    expect(getDeliveredRows()).toEqual(payloads);
  });

  it("causes four attempts while offline", async () => {
    createRow.mockRejectedValue(NETWORK_ERROR);

    enqueueWrites(kind, payloads);
    await advanceTime();

    expect(createRow).toHaveBeenCalledTimes(4);
  });
});

describe("failures", () => {
  it("doubles the delay between attempts", async () => {
    createRow.mockRejectedValue(NETWORK_ERROR);

    enqueueWrite(kind, "a1");
    await advanceTime(1_000 + 2_000 + 4_000);

    expect(createRow).toHaveBeenCalledTimes(4);
  });

  it.each([401, 429, 503])("keeps retrying after status %d", async (status) => {
    createRow.mockRejectedValue(createRefusal(status));
    enqueueWrite(kind, "a1");
    await advanceTime(600_000);

    acceptWrites();
    await advanceTime(60_000);

    expect(getDeliveredRows()).toEqual(["a1"]);
  });

  it("fails an entry after five internal server errors", async () => {
    createRow.mockRejectedValue(createRefusal(500));

    enqueueWrite(kind, "a1");
    await advanceTime(600_000);

    expect(createRow).toHaveBeenCalledTimes(5);
    expect(outboxEntries$.peek()).toMatchObject([{ status: "failed" }]);
  });

  it("keeps a refused entry with its error code", async () => {
    createRow.mockRejectedValueOnce(createRefusal(403));

    enqueueWrites(kind, ["a1", "a2"]);
    await advanceTime();

    expect(outboxEntries$.peek()).toMatchObject([{ status: "failed", errorCode: "forbidden" }]);
  });

  it("continues with the queue of a refused entry", async () => {
    createRow.mockRejectedValueOnce(createRefusal(403));

    enqueueWrites(kind, ["a1", "a2"]);
    await advanceTime();

    expect(getDeliveredRows()).toEqual(["a2"]);
  });

  it("retries a failed entry under the same client id", async () => {
    createRow.mockRejectedValueOnce(createRefusal(403));
    const clientId = enqueueWrite(kind, "a1");
    await advanceTime();

    retryWrite(clientId);
    await advanceTime();

    expect(createRow.mock.calls.map(([entry]) => entry.clientId)).toEqual([clientId, clientId]);
  });

  it("reports an error that did not come from the server", async () => {
    const services = createTestServices();
    startTestOutbox([kind], services);
    createRow.mockRejectedValue(new TypeError("Broken payload"));

    enqueueWrite(kind, "a1");
    await advanceTime(60_000);

    expect(services.crashReporter.reportError).toHaveBeenCalledTimes(1);
  });
});

describe("changing a pending entry", () => {
  it("updates the row of an entry whose acknowledgement was lost", async () => {
    const clientId = await enqueueOfflineWrite("a1");
    createRow.mockResolvedValue("a1");

    editWrite(kind, clientId, "a1 edited");
    await advanceTime();

    expect(getDeliveredRows()).toEqual(["a1 edited"]);
  });

  it("deletes the row of a discarded entry whose acknowledgement was lost", async () => {
    discardWrite(await enqueueOfflineWrite("a1"));
    await advanceTime();

    expect(kind.deleteRow).toHaveBeenCalledWith("a1", expect.anything());
  });

  it("never sends an entry that was discarded before its first attempt", async () => {
    await enqueueOfflineWrite("a1");

    discardWrite(await enqueueOfflineWrite("a2"));
    await advanceTime();

    expect(createRow).toHaveBeenCalledTimes(1);
  });

  it("tells the caller that the entry was delivered meanwhile", async () => {
    const clientId = enqueueWrite(kind, "a1");
    await advanceTime();

    expect(editWrite(kind, clientId, "a1 edited")).toBe(false);
  });
});

describe("stored entries", () => {
  it("sends an entry stored in version 1 after a restart", async () => {
    storage.set(
      "outbox:lena",
      `{"version":1,"entries":[{"clientId":"id","kindName":"note","queueKey":"a","payload":"a1",
        "createdAt":"2027-01-01T00:00:00.000Z","status":"pending","errorCode":null,
        "internalErrorCount":0,"isAttempted":true,"revision":0}]}`,
    );

    startTestOutbox([kind]);
    await advanceTime();

    expect(getDeliveredRows()).toEqual(["a1"]);
  });

  it("neither shows nor sends them for another user", async () => {
    await enqueueOfflineWrite("a1");

    endSession();
    startTestSession("tom");
    await advanceTime(60_000);

    expect(outboxEntries$.peek()).toEqual([]);
    expect(createRow).not.toHaveBeenCalled();
  });

  it("sends them after their user's next sign-in", async () => {
    await enqueueOfflineWrite("a1");

    endSession();
    startTestSession("lena");
    await advanceTime();

    expect(getDeliveredRows()).toEqual(["a1"]);
  });
});
