import * as fc from "fast-check";

import { SocketEventError } from "@/api/errors";
import { createTestServices } from "@/testing/create-test-services";
import { startTestOutbox } from "@/testing/outbox";
import { startTestSession } from "@/testing/session";

import { discardWrite, editWrite, enqueueWrite, type WriteKind } from "../outbox";
import { outboxEntries$ } from "../outbox-store";
import { endSession, session$ } from "../session";
import { storage } from "../storage";

type Note = { queueKey: string; text: string; isInvalid: boolean };
type Row = Note & { clientId: string; userId: string | null };
type Outcome = "success" | "lostRequest" | "lostAcknowledgement" | "unavailable";

const SEED = 20270108;
const LATENCY_MS = 100;
const USER_IDS = ["lena", "tom"];

const stepArbitrary = fc.record({
  action: fc.constantFrom("enqueue", "enqueue", "enqueue", "edit", "discard", "restart", "signIn"),
  queueKey: fc.constantFrom("a", "b", "c"),
  userId: fc.constantFrom(...USER_IDS),
  isInvalid: fc.constantFrom(false, false, false, true),
  entryIndex: fc.nat(3),
  delayMs: fc.constantFrom(0, LATENCY_MS / 2, LATENCY_MS, 2_000),
});
const outcomeArbitrary = fc.constantFrom<Outcome>(
  "success",
  "lostRequest",
  "lostAcknowledgement",
  "unavailable",
);
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createRefusal(status: number) {
  return new SocketEventError("Refused", { status, data: { code: "forbidden", message: "" } });
}

/** A server that replays by `clientId`. Its requests end as `outcomes` say, and then succeed. */
function createServer(outcomes: Outcome[]) {
  const rows = new Map<string, Row>();
  let requestCount = 0;

  async function handleRequest<Result>(applyRequest: () => Result, isInvalid = false) {
    const outcome = outcomes[requestCount++] ?? "success";
    if (outcome === "lostRequest") throw new SocketEventError("Lost request");
    if (outcome === "unavailable") throw createRefusal(503);
    if (isInvalid) throw createRefusal(422);
    const result = applyRequest();
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    if (outcome === "lostAcknowledgement") throw new SocketEventError("Lost acknowledgement");
    return result;
  }

  function saveRow(row: Row) {
    rows.set(row.clientId, row);
    return row;
  }

  const kind: WriteKind<Note, Row> = {
    name: "note",
    getQueueKey: (note) => note.queueKey,
    createRow: ({ clientId, payload }) => {
      const row = { ...payload, clientId, userId: session$.userId.peek() };
      return handleRequest(() => rows.get(clientId) ?? saveRow(row), payload.isInvalid);
    },
    updateRow: (row, { payload }) => handleRequest(() => saveRow({ ...row, ...payload })),
    deleteRow: (row) => handleRequest(() => rows.delete(row.clientId)),
    cacheRow: () => undefined,
  };
  return { rows, kind };
}

const services = createTestServices();

function signIn(userId: string) {
  endSession();
  startTestSession(userId);
}

/** Performs `step` and records in `expectedRows` what the user meant to store. */
function performStep(step: Step, kind: WriteKind<Note, Row>, expectedRows: Map<string, Row>) {
  const visibleEntries = outboxEntries$.peek().filter((entry) => entry.status !== "discarded");
  const row = expectedRows.get(visibleEntries[step.entryIndex]?.clientId ?? "");

  if (step.action === "enqueue") {
    const note = { queueKey: step.queueKey, text: "text", isInvalid: step.isInvalid };
    const clientId = enqueueWrite(kind, note);
    expectedRows.set(clientId, { ...note, clientId, userId: session$.userId.peek() });
  } else if (step.action === "edit" && row) {
    const editedRow = { ...row, text: `${row.text} edited` };
    editWrite(kind, row.clientId, editedRow);
    expectedRows.set(row.clientId, editedRow);
  } else if (step.action === "discard" && row) {
    discardWrite(row.clientId);
    expectedRows.delete(row.clientId);
  } else if (step.action === "restart") {
    startTestOutbox([kind], services);
  } else if (step.action === "signIn") {
    signIn(step.userId);
  }
}

/** The sort is stable, so it keeps the order within each queue. */
function sortByQueue(rows: Row[]) {
  const getSortKey = (row: Row) => `${row.userId}:${row.queueKey}`;
  return rows.toSorted((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

it("stores each valid write once and in order, despite restarts and lost messages", async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: "max" }),
    fc.array(outcomeArbitrary, { maxLength: 40, size: "max" }),
    async (steps, outcomes) => {
      const { rows, kind } = createServer(outcomes);
      const expectedRows = new Map<string, Row>();
      storage.clearAll();
      signIn("lena");
      startTestOutbox([kind], services);

      for (const step of steps) {
        performStep(step, kind, expectedRows);
        await jest.advanceTimersByTimeAsync(step.delayMs);
      }
      for (const userId of USER_IDS) {
        signIn(userId);
        await jest.runAllTimersAsync();
      }

      const validRows = [...expectedRows.values()].filter((row) => !row.isInvalid);
      expect(sortByQueue([...rows.values()])).toEqual(sortByQueue(validRows));
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 150 });
});
