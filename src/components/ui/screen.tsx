import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/hooks/use-theme";

type SafeAreaEdge = "top" | "bottom";

type ScreenProps = {
  children: ReactNode;
  /**
   * The safe-area edges to pad. `ScrollContent`, `PagedList` and `BottomBar` pad the bottom
   * themselves. Pass `[]` to draw a photo or map under the status bar.
   */
  edges?: readonly SafeAreaEdge[];
  style?: StyleProp<ViewStyle>;
};

export function Screen({ children, edges = ["top"], style }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: edges.includes("top") ? insets.top : 0,
          paddingBottom: edges.includes("bottom") ? insets.bottom : 0,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
