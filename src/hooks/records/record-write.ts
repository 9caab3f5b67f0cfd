import type { InfiniteData } from "@tanstack/react-query";

import {
  createDiaryEntry,
  createFeeding,
  createShedding,
  createWeight,
  deleteRecord,
  updateRecord,
  type AnimalSnapshot,
  type PageRecordEntry,
  type RecordEntry,
  type SavedRecord,
} from "@/api/generated";
import { queryClient } from "@/api/query-client";
import { saveSnapshots } from "@/state/animal-snapshots";
import { discardWrite, editWrite, type WriteKind } from "@/state/outbox";
import type { RecordContent, RecordItem } from "@/utils/records";

export type RecordPayload = { animalId: string; content: RecordContent };

async function postRecord(
  animalId: string,
  clientId: string,
  content: RecordContent,
): Promise<SavedRecord> {
  const path = { animal_id: animalId };
  const body = { ...content, clientId };
  switch (body.kind) {
    case "feeding":
      return (await createFeeding({ path, body })).data;
    case "weight":
      return (await createWeight({ path, body })).data;
    case "shedding":
      return (await createShedding({ path, body })).data;
    case "diary":
      return (await createDiaryEntry({ path, body })).data;
  }
}

async function putRecord(
  animalId: string,
  recordId: string,
  body: RecordContent,
): Promise<SavedRecord> {
  return (await updateRecord({ path: { animal_id: animalId, record_id: recordId }, body })).data;
}

/** Stores `animal`, and replaces `recordId` in its loaded history. A null `record` removes it. */
function cacheChange(animal: AnimalSnapshot, recordId: string, record: RecordEntry | null): void {
  const path = { animal_id: animal.id };
  const replaceRecord = (page: PageRecordEntry): PageRecordEntry => ({
    ...page,
    items: page.items.flatMap((item) => (item.id === recordId ? (record ?? []) : item)),
  });
  saveSnapshots([animal]);
  queryClient.setQueriesData<InfiniteData<PageRecordEntry>>(
    { queryKey: [{ _id: "listRecords", path }] },
    (history) => history && { ...history, pages: history.pages.map(replaceRecord) },
  );
  void queryClient.invalidateQueries({ queryKey: [{ _id: "listRecords", path }] });
  void queryClient.invalidateQueries({ queryKey: [{ _id: "listWeightPoints", path }] });
}

function cacheSavedRecord({ animal, record }: SavedRecord): void {
  cacheChange(animal, record.id, record);
}

async function deleteStoredRecord(animalId: string, recordId: string): Promise<void> {
  const { data: animal } = await deleteRecord({
    path: { animal_id: animalId, record_id: recordId },
  });
  cacheChange(animal, recordId, null);
}

/** A record that was sent after its form opened has no `id` yet. Replaying its create returns it. */
async function resolveRecordId(animalId: string, record: RecordItem): Promise<string> {
  return record.id ?? (await postRecord(animalId, record.clientId, record)).record.id;
}

export const recordWrite: WriteKind<RecordPayload, SavedRecord> = {
  name: "record",
  getQueueKey: ({ animalId }) => animalId,
  createRow: ({ clientId, payload }) => postRecord(payload.animalId, clientId, payload.content),
  updateRow: ({ record }, { payload }) => putRecord(payload.animalId, record.id, payload.content),
  deleteRow: ({ animal, record }) => deleteStoredRecord(animal.id, record.id),
  cacheRow: cacheSavedRecord,
};

/** Changes `record` in the outbox or, once it is sent, on the server. */
export async function editRecord(
  animalId: string,
  record: RecordItem,
  content: RecordContent,
): Promise<void> {
  if (editWrite(recordWrite, record.clientId, { animalId, content })) return;
  cacheSavedRecord(await putRecord(animalId, await resolveRecordId(animalId, record), content));
}

/** Removes `record` from the outbox or, once it is sent, from the server. */
export async function removeRecord(animalId: string, record: RecordItem): Promise<void> {
  if (discardWrite(record.clientId)) return;
  await deleteStoredRecord(animalId, await resolveRecordId(animalId, record));
}
