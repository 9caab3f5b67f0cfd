import { observable } from "@legendapp/state";

import { onSessionEnd } from "./session";

export type ToastTone = "success" | "danger" | "info";
type Toast = { id: number; message: string; tone: ToastTone };

export const toast$ = observable<Toast | null>(null);

let lastToastId = 0;

/** Shows a short message, replacing the current one. */
export function showToast(message: string, tone: ToastTone = "success"): void {
  lastToastId += 1;
  toast$.set({ id: lastToastId, message, tone });
}

export function dismissToast(): void {
  toast$.set(null);
}

onSessionEnd(dismissToast);
