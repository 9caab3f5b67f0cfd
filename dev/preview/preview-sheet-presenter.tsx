import { radii } from "@/constants/theme";
import { useGoBack } from "@/hooks/use-go-back";
import { useTheme } from "@/hooks/use-theme";
import type { SheetFrameProps, SheetPresenter } from "@/services/sheet-presenter";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

function PreviewSheetFrame({ heightRatio, children }: SheetFrameProps): ReactElement {
  const { colors } = useTheme();
  const goBack = useGoBack();

  return (
    <View style={[styles.fill, { backgroundColor: colors.backdrop }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={goBack} style={styles.fill} />
      <View role="dialog" style={[styles.sheet, { height: `${heightRatio * 100}%` }]}>
        {children}
      </View>
    </View>
  );
}

export const previewSheetPresenter: SheetPresenter = {
  getScreenOptions: () => ({
    presentation: "transparentModal",
    contentStyle: { backgroundColor: "transparent" },
  }),
  Frame: PreviewSheetFrame,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: radii.tile, borderTopRightRadius: radii.tile, overflow: "hidden" },
});
