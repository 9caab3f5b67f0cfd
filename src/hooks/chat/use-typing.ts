import { useEffect, useRef, useState } from "react";

import { sendVolatileEvent, useSocketEvent } from "@/api/socket";

import type { Thread } from "./thread";

const SIGNAL_INTERVAL_MS = 3_000;
const SIGNAL_TIMEOUT_MS = 5_000;

export function useIsPartnerTyping({ id, partner }: Thread): boolean {
  const [lastSignalTime, setLastSignalTime] = useState<number | null>(null);

  useSocketEvent("typing", ({ conversationId }) => {
    if (conversationId === id) setLastSignalTime(Date.now());
  });
  useSocketEvent("message:new", ({ message }) => {
    if (message.conversationId === id && message.senderId === partner.id) setLastSignalTime(null);
  });
  useEffect(() => {
    if (lastSignalTime === null) return;
    const timer = setTimeout(() => setLastSignalTime(null), SIGNAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lastSignalTime]);

  return lastSignalTime !== null;
}

/** Returns a throttled function that tells the partner that the user is typing. */
export function useTypingSignal(conversationId: string | null): () => void {
  const lastSignalTimeRef = useRef(0);

  return () => {
    if (!conversationId || Date.now() - lastSignalTimeRef.current < SIGNAL_INTERVAL_MS) return;
    lastSignalTimeRef.current = Date.now();
    sendVolatileEvent("typing", { conversationId });
  };
}
