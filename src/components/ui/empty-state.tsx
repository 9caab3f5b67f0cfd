import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Illustration, type IllustrationName } from "@/components/illustrations/illustration";
import { AppText } from "@/components/ui/app-text";
import { Button, type ButtonAction } from "@/components/ui/button";
import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";

export type EmptyStateProps = {
  illustration?: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** A smaller illustration and a secondary button, for one section of a screen. */
  isCompact?: boolean;
};

/** Fills its parent, and scrolls only if enlarged text makes it taller than that. */
export function EmptyState({
  illustration = "sun",
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, isCompact && styles.compact]}
    >
      <Illustration name={illustration} size={isCompact || isLargeText ? 104 : 168} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {!!message && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && (
            <Button
              {...action}
              variant={isCompact ? "secondary" : "accent"}
              isCompact={isCompact}
            />
          )}
          {secondaryAction && <Button {...secondaryAction} variant="ghost" isCompact={isCompact} />}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxl,
  },
  compact: { paddingVertical: spacing.lg },
  message: { maxWidth: 310 },
  actions: { minWidth: 256, maxWidth: "100%", gap: spacing.sm, marginTop: spacing.md },
});
