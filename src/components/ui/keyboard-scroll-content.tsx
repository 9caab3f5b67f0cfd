import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomBar } from "@/components/ui/bottom-bar";
import { spacing } from "@/constants/theme";
import { InvalidFieldsContext, useInvalidFields } from "@/hooks/use-invalid-fields";
import { useKeyboardOverlap } from "@/hooks/use-keyboard-overlap";

type KeyboardScrollContentProps = {
  children: ReactNode;
  /** The content of a `BottomBar` below the scroll view. */
  footer?: ReactNode;
  /** Set to false inside a `KeyboardAvoidingContent`, which already ends above the keyboard. */
  isBehindKeyboard?: boolean;
};

/** Scrolling content that keeps the focused input and its hint above the keyboard and footer. */
export function KeyboardScrollContent({
  children,
  footer,
  isBehindKeyboard = true,
}: KeyboardScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardOverlap = useKeyboardOverlap();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollViewRef, contentRef, invalidFields } = useInvalidFields();

  return (
    <InvalidFieldsContext value={invalidFields}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        enabled={isBehindKeyboard}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[
          styles.container,
          { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) },
        ]}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView enabled={isBehindKeyboard} offset={{ opened: keyboardOverlap }}>
          <BottomBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </BottomBar>
        </KeyboardStickyView>
      )}
    </InvalidFieldsContext>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
