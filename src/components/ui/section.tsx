import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { ButtonAction } from "@/components/ui/button";
import { TextButton } from "@/components/ui/text-button";
import { spacing } from "@/constants/theme";

type SectionProps = {
  /** A slab-serif heading. */
  title?: string;
  /** A small upper-case heading, used when there is no `title`. */
  caption?: string;
  action?: ButtonAction;
  footnote?: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function Section({
  title,
  caption,
  action,
  footnote,
  children,
  style,
}: SectionProps): ReactElement {
  const heading = title ?? caption;

  return (
    <View style={[styles.section, style]}>
      {!!heading && (
        <View style={[styles.header, action && styles.headerWithAction]}>
          <AppText role="heading" variant={title ? "title" : "caption"} style={styles.heading}>
            {heading}
          </AppText>
          {action && <TextButton {...action} />}
        </View>
      )}
      {children}
      {!!footnote && (
        <AppText variant="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  headerWithAction: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  heading: { flexGrow: 1, flexShrink: 1 },
  footnote: { paddingHorizontal: spacing.xs },
});
