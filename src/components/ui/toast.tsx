import { useValue } from "@legendapp/state/react";
import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { floatingShadow, radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { dismissToast, toast$, type ToastTone } from "@/state/toast";

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 40;

const TONE_ICONS: Record<ToastTone, IconName> = {
  success: "check-circle",
  danger: "alert-circle",
  info: "information",
};

/** Draws the toast of `showToast`. Mount it once, after the navigator. It never takes a touch. */
export function ToastHost(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useValue(toast$);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timeout = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;

  const content = (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <Animated.View
        key={toast.id}
        entering={FadeInUp.duration(180)}
        role="status"
        style={[
          styles.toast,
          { backgroundColor: toast.tone === "danger" ? colors.danger : colors.text },
        ]}
      >
        <Icon name={TONE_ICONS[toast.tone]} size={20} color="background" />
        <AppText variant="bodyStrong" color="background" style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );

  // iOS presents sheets above the root view. The overlay is added to the window when it mounts,
  // so the key puts each toast above the sheets that are open at that time.
  return Platform.OS === "ios" ? (
    <FullWindowOverlay key={toast.id} unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    // A short message then leaves the header's back button visible.
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    boxShadow: floatingShadow,
  },
  message: { flexShrink: 1 },
});
