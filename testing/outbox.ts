import type { Services } from "@/services/services";
import { startOutbox, type WriteKind } from "@/state/outbox";
import { loadEntries } from "@/state/outbox-store";
import { storage } from "@/state/storage";

import { createTestServices } from "./create-test-services";

let stopOutbox: (() => void) | undefined;

/** Starts the outbox until the test ends. A second call simulates a restart of the app. */
export function startTestOutbox(kinds: WriteKind[], services: Services = createTestServices()) {
  stopOutbox?.();
  stopOutbox = startOutbox(kinds, services);
}

afterEach(() => {
  stopOutbox?.();
  stopOutbox = undefined;
});

beforeEach(() => {
  storage.clearAll();
  loadEntries();
});
