import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import type { Thread } from "@/hooks/chat/thread";
import { useSendMessage } from "@/hooks/chat/use-send-message";

const INQUIRIES = ["available", "negotiable", "pickup"] as const;
const DOUBLE_TAP_INTERVAL_MS = 1_000;

type QuickInquiryChipsProps = { thread: Thread; onSent?: () => void };

export function QuickInquiryChips({ thread, onSent }: QuickInquiryChipsProps): ReactElement {
  const { t } = useTranslation();
  const sendMessage = useSendMessage(thread);
  const isLockedRef = useRef(false);

  function sendInquiry(text: string): void {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setTimeout(() => (isLockedRef.current = false), DOUBLE_TAP_INTERVAL_MS);
    sendMessage(text);
    onSent?.();
  }

  return (
    <ChipRow>
      {INQUIRIES.map((inquiry) => {
        const text = t(`chat.inquiries.${inquiry}`);
        return <Chip key={inquiry} label={text} onPress={() => sendInquiry(text)} />;
      })}
    </ChipRow>
  );
}
