import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { IconDisc } from "@/components/ui/icon-disc";
import { floatingShadow, radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { OpenedPush, PushMessage, PushService } from "@/services/push";
import { session$ } from "@/state/session";
import type { ReactElement } from "react";
import { createRoot } from "react-dom/client";
import { StyleSheet, View } from "react-native";

const BANNER_DURATION_MS = 6_000;
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

type PushBannerProps = { message: PushMessage; onPress: () => void };

function PushBanner({ message, onPress }: PushBannerProps): ReactElement {
  const { colors } = useTheme();

  return (
    <AppPressable
      testID="push-banner"
      onPress={onPress}
      style={[styles.banner, { backgroundColor: colors.surfaceRaised, borderColor: colors.border }]}
    >
      <IconDisc icon="white-balance-sunny" tone="accentSolid" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {message.title}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {message.body}
        </AppText>
      </View>
    </AppPressable>
  );
}

/** Draws the banner that a phone's operating system would show. */
export function createPreviewPushService(): PushService {
  const root = createRoot(document.body.appendChild(document.createElement("div")));
  const openHandlers = new Set<(push: OpenedPush) => void>();
  const reminderTimersById = new Map<string, number>();
  let banner: { id: string; timer: number } | null = null;

  function hideBanner(): void {
    clearTimeout(banner?.timer);
    banner = null;
    root.render(null);
  }

  function showBanner(message: PushMessage): void {
    const push = { id: message.id, userId: session$.userId.peek(), payload: message.payload };
    const openPush = () => {
      hideBanner();
      openHandlers.forEach((handler) => handler(push));
    };
    clearTimeout(banner?.timer);
    banner = { id: message.id, timer: window.setTimeout(hideBanner, BANNER_DURATION_MS) };
    root.render(<PushBanner message={message} onPress={openPush} />);
  }

  return {
    register: async () => true,
    hasPermission: async () => true,
    onOpen(handler) {
      openHandlers.add(handler);
      return () => void openHandlers.delete(handler);
    },
    display: async (message) => showBanner(message),
    async dismiss(ids) {
      if (banner && (!ids || ids.includes(banner.id))) hideBanner();
    },
    async scheduleReminder({ time, ...message }) {
      const delayMs = time.getTime() - Date.now();
      clearTimeout(reminderTimersById.get(message.id));
      if (delayMs > MAX_TIMER_DELAY_MS) return;
      reminderTimersById.set(message.id, window.setTimeout(showBanner, delayMs, message));
    },
    async cancelReminders() {
      reminderTimersById.forEach((timer) => clearTimeout(timer));
      reminderTimersById.clear();
    },
  };
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    maxWidth: 400,
    marginHorizontal: "auto",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.panel,
    borderWidth: sizes.hairline,
    boxShadow: floatingShadow,
  },
  text: { flex: 1 },
});
