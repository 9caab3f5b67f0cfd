import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { PhotoEventSummary } from "@/api/generated";
import { PhotoEventBanner } from "@/components/photo-events/photo-event-banner";
import { spacing } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/media/use-layout-size";

/** The visible width of the next banner, which shows that the row scrolls. */
const NEXT_BANNER_WIDTH = spacing.xl;

/** Belongs in a parent with the gutter: the row scrolls through it to the screen's edges. */
export function PhotoEventCarousel({ events }: { events: PhotoEventSummary[] }): ReactNode {
  const { size, onLayout } = useLayoutSize();
  if (events.length <= 1) return events[0] && <PhotoEventBanner event={events[0]} />;

  const width = size ? size.width - spacing.gutter - spacing.sm - NEXT_BANNER_WIDTH : undefined;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={width && width + spacing.sm}
      decelerationRate="fast"
      onLayout={onLayout}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {events.map((event) => (
        <View key={event.id} style={{ width }}>
          <PhotoEventBanner event={event} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
