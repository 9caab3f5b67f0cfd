import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { ButtonAction } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { TextButton } from "@/components/ui/text-button";
import { radii, spacing, tones } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const DEFAULT_ICONS = {
  info: "information-outline",
  success: "check-circle-outline",
  danger: "alert-circle-outline",
  accent: "lightbulb-on-outline",
  neutral: "information-outline",
} as const satisfies Record<string, IconName>;

type NoticeTone = keyof typeof DEFAULT_ICONS;

type NoticeProps = {
  tone?: NoticeTone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
};

export function Notice({
  tone = "info",
  icon,
  title,
  message,
  action,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const actionColor = tone === "neutral" ? "accentText" : foreground;

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <View style={styles.content}>
        <View accessible role={tone === "danger" ? "alert" : undefined}>
          {!!title && (
            <AppText variant="bodyStrong" color={foreground}>
              {title}
            </AppText>
          )}
          {!!message && (
            <AppText variant="secondary" color={foreground}>
              {message}
            </AppText>
          )}
        </View>
        {action && <TextButton {...action} color={actionColor} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.rowInset,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
  },
  content: { flex: 1 },
  action: { alignSelf: "flex-start", marginTop: -spacing.xs, marginBottom: -spacing.md },
});
