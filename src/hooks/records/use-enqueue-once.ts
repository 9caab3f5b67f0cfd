import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useRef } from "react";

import { enqueueWrites } from "@/state/outbox";

import { recordWrite, type RecordPayload } from "./record-write";

/**
 * Returns a function that enqueues a form's records, and returns `false` on every later call.
 * Enqueueing is instant, so the second tap of a double tap arrives while the form is closing.
 */
export function useEnqueueOnce(): (payloads: RecordPayload[]) => boolean {
  const hasEnqueuedRef = useRef(false);

  return (payloads) => {
    if (hasEnqueuedRef.current) return false;
    enqueueWrites(recordWrite, payloads);
    hasEnqueuedRef.current = true;
    void notificationAsync(NotificationFeedbackType.Success);
    return true;
  };
}
