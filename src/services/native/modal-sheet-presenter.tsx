import { useLayoutEffect, type ReactElement } from "react";
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { KeyboardAvoidingContent } from "@/components/ui/keyboard-avoiding-content";
import { radii, spacing } from "@/constants/theme";
import { useGoBack } from "@/hooks/use-go-back";
import { useTheme } from "@/hooks/use-theme";

import type { SheetFrameProps, SheetPresenter } from "../sheet-presenter";

/** The grabber and the title. A drag below them scrolls the content. */
const DRAG_AREA = { top: 0, height: 76 };
const DISMISS_DISTANCE = 80;

function ModalSheetFrame({ heightRatio, children }: SheetFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const height = useWindowDimensions().height * heightRatio;
  const offsetY = useSharedValue(height);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useLayoutEffect(() => {
    // An input behind the sheet would keep its focus.
    Keyboard.dismiss();
    offsetY.set(withTiming(0));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .withTestId("sheet-drag")
    .hitSlop(DRAG_AREA)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => {
      "worklet";
      offsetY.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY }, isCompleted) => {
      "worklet";
      // The sheet always moves back, because a changed form can refuse to close.
      offsetY.set(withTiming(0));
      if (isCompleted && translationY > DISMISS_DISTANCE) scheduleOnRN(goBack);
    });

  return (
    <View style={[styles.fill, { backgroundColor: colors.backdrop, paddingTop: insets.top }]}>
      <KeyboardAvoidingContent>
        <Pressable aria-hidden tabIndex={-1} onPress={goBack} style={styles.fill} />
        <GestureDetector gesture={dragGesture}>
          <Animated.View role="dialog" style={[styles.sheet, { height }, offsetStyle]}>
            {children}
          </Animated.View>
        </GestureDetector>
      </KeyboardAvoidingContent>
    </View>
  );
}

/** Draws the sheet in a transparent modal route. Every way to close it goes through the router. */
export const modalSheetPresenter: SheetPresenter = {
  getScreenOptions: () => ({
    presentation: "transparentModal",
    animation: "fade",
    contentStyle: { backgroundColor: "transparent" },
  }),
  Frame: ModalSheetFrame,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.tile,
    borderTopRightRadius: radii.tile,
    overflow: "hidden",
  },
});
