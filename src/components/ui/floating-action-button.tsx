import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, type ButtonAction } from "@/components/ui/button";
import { floatingShadow, spacing } from "@/constants/theme";

/** The last child of a `Screen`. Pass `hasFloatingButton` to the list behind it. */
export function FloatingActionButton({ icon = "plus", ...action }: ButtonAction): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Button
      icon={icon}
      {...action}
      style={[styles.button, { bottom: insets.bottom + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: spacing.gutter,
    maxWidth: "90%",
    boxShadow: floatingShadow,
  },
});
