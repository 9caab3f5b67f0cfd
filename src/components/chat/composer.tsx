import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QuickInquiryChips } from "@/components/chat/quick-inquiry-chips";
import { AppText } from "@/components/ui/app-text";
import { BottomBar } from "@/components/ui/bottom-bar";
import { ComposerRow } from "@/components/ui/composer-row";
import { Notice } from "@/components/ui/notice";
import { useBlockUser } from "@/hooks/blocks/use-block-user";
import { messageWrite } from "@/hooks/chat/message-write";
import { getThreadKey, type Thread } from "@/hooks/chat/thread";
import { useComposer } from "@/hooks/chat/use-composer";
import { usePendingWrites } from "@/state/outbox";

export function Composer({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { text, excessLength, canSend, changeText, sendText, sendPhotos } = useComposer(thread);
  const pendingMessages = usePendingWrites(messageWrite, getThreadKey(thread));
  const isEmptyThread = !thread.id && pendingMessages.length === 0;
  const isDisabled = thread.restriction !== null;

  return (
    <BottomBar>
      <RestrictionNotice thread={thread} />
      {isEmptyThread && !text && <QuickInquiryChips thread={thread} />}
      {excessLength > 0 && (
        <AppText role="alert" variant="secondary" color="danger">
          {t("chat.composer.tooLong", { count: excessLength })}
        </AppText>
      )}
      <ComposerRow
        aria-label={t("chat.composer.placeholder")}
        aria-disabled={isDisabled}
        placeholder={t(isDisabled ? "chat.composer.disabled" : "chat.composer.placeholder")}
        editable={!isDisabled}
        value={text}
        onChangeText={changeText}
        photoAction={{
          label: t("chat.composer.sendPhoto"),
          disabled: isDisabled,
          onPress: sendPhotos,
        }}
        sendAction={{
          label: t("chat.composer.send"),
          disabled: isDisabled || !canSend,
          onPress: sendText,
        }}
      />
    </BottomBar>
  );
}

function RestrictionNotice({
  thread: { restriction, partner },
}: {
  thread: Thread;
}): ReactElement | null {
  const { t } = useTranslation();
  const { unblockUser } = useBlockUser();
  if (!restriction) return null;

  const unblockAction = { label: t("blocks.unblock.action"), onPress: () => unblockUser(partner) };
  return (
    <Notice
      tone="neutral"
      icon="lock-outline"
      message={t(`chat.restrictions.${restriction}`)}
      action={restriction === "blocked_by_viewer" ? unblockAction : undefined}
    />
  );
}
