import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { useKeyboardOverlap } from "@/hooks/use-keyboard-overlap";

/** Fills a `Screen`, and shrinks so that a `BottomBar` at its end stays above the keyboard. */
export function KeyboardAvoidingContent({ children }: { children: ReactNode }): ReactElement {
  const keyboardOverlap = useKeyboardOverlap();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-keyboardOverlap}
      style={styles.content}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
