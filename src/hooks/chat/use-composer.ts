import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePhotoPicker } from "@/hooks/media/use-photo-picker";
import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/services/services-context";
import { readDraft, writeDraft } from "@/state/message-drafts";
import { showToast } from "@/state/toast";

import { getThreadKey, type Thread } from "./thread";
import { useSendMessage } from "./use-send-message";
import { useTypingSignal } from "./use-typing";

const MAX_MESSAGE_LENGTH = 5000;
const MAX_PHOTOS_PER_SELECTION = 5;

type Composer = {
  text: string;
  /** The number of characters above the limit, or 0. */
  excessLength: number;
  canSend: boolean;
  changeText: (text: string) => void;
  sendText: () => void;
  sendPhotos: () => void;
};

export function useComposer(thread: Thread): Composer {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const { outboxFiles, crashReporter } = useServices();
  const { pickPhotos } = usePhotoPicker();
  const sendMessage = useSendMessage(thread);
  const signalTyping = useTypingSignal(thread.id);
  const threadKey = getThreadKey(thread);
  const [text, setText] = useState(() => readDraft(userId, threadKey));
  const excessLength = Math.max(0, text.trim().length - MAX_MESSAGE_LENGTH);

  function saveText(newText: string): void {
    writeDraft(userId, threadKey, newText);
    setText(newText);
  }

  function changeText(newText: string): void {
    saveText(newText);
    if (newText) signalTyping();
  }

  function sendText(): void {
    // Unlike `text`, the stored draft is already empty when a second tap precedes the render.
    const draft = readDraft(userId, threadKey).trim();
    if (!draft) return;
    sendMessage(draft);
    saveText("");
  }

  async function pickAndEnqueuePhotos(): Promise<void> {
    const photos = await pickPhotos({ aspect: "optional", limit: MAX_PHOTOS_PER_SELECTION });
    for (const photo of photos) {
      const fileName = `${randomUUID()}.jpg`;
      await outboxFiles.saveFile(fileName, photo.uri);
      sendMessage("", fileName);
    }
  }

  function sendPhotos(): void {
    pickAndEnqueuePhotos().catch((error: unknown) => {
      crashReporter.reportError(error);
      showToast(t("chat.composer.photoFailed"), "danger");
    });
  }

  const canSend = text.trim() !== "" && excessLength === 0;
  return { text, excessLength, canSend, changeText, sendText, sendPhotos };
}
