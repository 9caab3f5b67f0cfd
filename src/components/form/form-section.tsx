import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { spacing } from "@/constants/theme";

type FormSectionProps = { title?: string; description?: string; children: ReactNode };

export function FormSection({ title, description, children }: FormSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {!!(title || description) && (
        <View style={styles.header}>
          {!!title && (
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          )}
          {!!description && <AppText variant="secondary">{description}</AppText>}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg, marginVertical: spacing.xs },
  header: { gap: 2, marginBottom: -spacing.xs },
});
