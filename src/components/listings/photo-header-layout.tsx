import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IllustrationName } from "@/components/illustrations/illustration";
import { PhotoCarousel } from "@/components/media/photo-carousel";
import { PhotoHeader } from "@/components/media/photo-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { spacing } from "@/constants/theme";
import { usePhotoHeader } from "@/hooks/media/use-photo-header";

type PhotoHeaderLayoutProps = {
  title: string;
  mediaIds: string[];
  illustration: IllustrationName;
  /** Icon buttons opposite the back button. */
  actions?: ReactNode;
  onRefresh: () => unknown;
  children: ReactNode;
};

/**
 * Content below a photo carousel, for a `Screen` with `edges={[]}`. The header floats over the
 * photos, and becomes an opaque bar with `title` once they have scrolled away.
 */
export function PhotoHeaderLayout({
  title,
  mediaIds,
  illustration,
  actions,
  onRefresh,
  children,
}: PhotoHeaderLayoutProps): ReactElement {
  const { isCollapsed, onScroll } = usePhotoHeader();

  return (
    <>
      <ScrollContent
        hasGutter={false}
        onRefresh={onRefresh}
        onScroll={onScroll}
        scrollEventThrottle={16}
      >
        <PhotoCarousel mediaIds={mediaIds} illustration={illustration} />
        <View style={styles.content}>{children}</View>
      </ScrollContent>
      <PhotoHeader
        title={title}
        hasPhotos={mediaIds.length > 0}
        isCollapsed={isCollapsed}
        actions={actions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
