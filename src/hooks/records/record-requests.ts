import { createRouteRequest } from "@/state/route-request";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import type { Portion } from "@/utils/foods";
import type { RecordItem } from "@/utils/records";

type RecordEditInput = {
  animal: ScheduledAnimal;
  record: RecordItem;
  /** The loaded records of the same kind, which hold the weight before an old `record`. */
  history: RecordItem[];
};

type PortionInput = { subtitle: string; portion: Portion | null; suggestions: string[] };

export const recordEditRequest = createRouteRequest<RecordEditInput, void>("/sheets/edit-record");

export const portionRequest = createRouteRequest<PortionInput, Portion>("/half-sheets/portion");
