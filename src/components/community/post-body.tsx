import type { ReactElement } from "react";

import type { PostSummary } from "@/api/generated";
import { PostPhotos } from "@/components/community/post-photos";
import { QuotedReply } from "@/components/community/quoted-reply";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { spacing } from "@/constants/theme";
import { joinLines } from "@/utils/join-lines";

const PREVIEW_LINE_COUNT = 5;

type PostBodyProps = {
  post: PostSummary;
  /** Shortens the text and makes it pressable. */
  onTextPress?: () => void;
};

/** The quote, text and photos of a post or reply. */
export function PostBody({ post, onTextPress }: PostBodyProps): ReactElement {
  const text = onTextPress ? (
    <AppPressable hitSlop={spacing.md} onPress={onTextPress}>
      <AppText numberOfLines={PREVIEW_LINE_COUNT}>{joinLines(post.text, "\n")}</AppText>
    </AppPressable>
  ) : (
    <AppText selectable>{post.text}</AppText>
  );

  return (
    <>
      {post.quote && <QuotedReply authorName={post.quote.authorName} text={post.quote.excerpt} />}
      {post.text !== "" && text}
      {post.photoIds.length > 0 && <PostPhotos photoIds={post.photoIds} />}
    </>
  );
}
