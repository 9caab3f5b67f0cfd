import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from "react-native-reanimated-carousel";

import { Pill } from "@/components/ui/pill";
import { useLayoutSize } from "@/hooks/media/use-layout-size";
import type { Size } from "@/utils/crop-geometry";

export type PhotoPage = { mediaId: string; index: number; size: Size; label: string };

type PhotoPagerProps = {
  mediaIds: string[];
  initialIndex?: number;
  isPagingEnabled?: boolean;
  renderPage: (page: PhotoPage) => ReactElement;
  /** Positions the "1 / 5" pill. */
  counterStyle: StyleProp<ViewStyle>;
};

const PAGING_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Leaves vertical drags to the surrounding scroll view, and pinches to the page. */
function configurePagingGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-12, 12]).failOffsetY([-16, 16]).maxPointers(1);
}

/** Fills its parent with one page for each photo. */
export function PhotoPager({
  mediaIds,
  initialIndex = 0,
  isPagingEnabled = true,
  renderPage,
  counterStyle,
}: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const { size, onLayout } = useLayoutSize();
  const carouselRef = useRef<CarouselRef>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const total = mediaIds.length;

  const getPageLabel = (index: number) => t("media.photoPosition", { position: index + 1, total });

  const changePage = (event: AccessibilityActionEvent) => {
    if (event.nativeEvent.actionName === "increment") carouselRef.current?.next();
    else carouselRef.current?.prev();
  };

  return (
    <View onLayout={onLayout} style={StyleSheet.absoluteFill}>
      {size && (
        <Carousel
          ref={carouselRef}
          data={mediaIds}
          defaultIndex={initialIndex}
          itemSize={size.width}
          renderWindowSize={3}
          scrollEnabled={isPagingEnabled && total > 1}
          onConfigurePanGesture={configurePagingGesture}
          onProgressChange={(progress) => setCurrentIndex(Math.round(progress))}
          renderItem={({ item, index }) => (
            <View style={size}>
              {renderPage({ mediaId: item, index, size, label: getPageLabel(index) })}
            </View>
          )}
          style={size}
        />
      )}
      {total > 1 && (
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t("media.photos")}
          aria-valuetext={getPageLabel(currentIndex)}
          accessibilityActions={PAGING_ACTIONS}
          onAccessibilityAction={changePage}
          style={[styles.counter, counterStyle]}
        >
          <Pill tone="onPhoto" label={`${currentIndex + 1} / ${total}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: "absolute" },
});
