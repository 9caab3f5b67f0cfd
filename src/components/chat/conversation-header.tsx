import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { ScreenHeader } from "@/components/ui/screen-header";
import { UserName } from "@/components/users/user-name";
import { UserRatingLine } from "@/components/users/user-rating-line";
import { MAX_BAR_FONT_SCALE, sizes } from "@/constants/theme";
import type { Thread } from "@/hooks/chat/thread";
import { openPartnerProfile, useConversationMenu } from "@/hooks/chat/use-conversation-menu";
import { useIsPartnerTyping } from "@/hooks/chat/use-typing";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";

export function ConversationHeader({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const showMenu = useConversationMenu(thread);
  const isTyping = useIsPartnerTyping(thread);
  const { partner, restriction } = thread;
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const name = (
    <UserName user={partner} variant="headline" hasTierBadge={!isNarrowScreen && !isLargeText} />
  );

  return (
    <ScreenHeader
      actions={
        !partner.isDeleted && (
          <IconButton icon="dots-horizontal" label={t("common.more")} onPress={showMenu} />
        )
      }
    >
      {restriction ? (
        <View style={styles.partner}>{name}</View>
      ) : (
        <AppPressable onPress={() => openPartnerProfile(thread)} style={styles.partner}>
          {name}
          {isTyping ? (
            <AppText
              variant="secondary"
              color="success"
              aria-live="polite"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t("chat.typing")}
            </AppText>
          ) : (
            <UserRatingLine user={partner} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />
          )}
        </AppPressable>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  partner: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
