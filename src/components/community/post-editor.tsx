import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PostDetail } from "@/api/generated";
import { getChannelOptions, getPostOptions } from "@/api/generated/@tanstack/react-query.gen";
import { FormScreen } from "@/components/form/form-screen";
import { TextField } from "@/components/form/text-field";
import { PhotosField } from "@/components/media/photos-field";
import { LockedScreen } from "@/components/ui/locked-screen";
import { Notice } from "@/components/ui/notice";
import { QueryScreen } from "@/components/ui/query-screen";
import {
  MAX_POST_LENGTH,
  MAX_POST_PHOTO_COUNT,
  useEditPostForm,
  useNewPostForm,
} from "@/hooks/community/use-post-form";
import { useEditorQuery } from "@/hooks/use-editor-query";
import { getChannelName } from "@/utils/community";

export function NewPostScreen({ channelId }: { channelId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: channel } = useQuery(getChannelOptions({ path: { channel_id: channelId } }));
  const form = useNewPostForm(channelId);

  return (
    <FormScreen
      form={form}
      title={t("community.editor.newTitle")}
      subtitle={channel && getChannelName(channel)}
      backIcon="close"
      submitLabel={t("community.editor.publish")}
    >
      <PostFields autoFocus />
      <Notice tone="neutral" icon="hand-heart-outline" message={t("community.editor.guidelines")} />
    </FormScreen>
  );
}

export function EditPostScreen({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useEditorQuery(getPostOptions({ path: { post_id: postId } }));

  return (
    <QueryScreen query={query} title={t("community.editor.editTitle")}>
      {(post) =>
        post.actions.includes("edit") ? (
          <EditPostForm post={post} />
        ) : (
          <LockedScreen title={t("community.editor.locked")} message={t("errors.forbidden")} />
        )
      }
    </QueryScreen>
  );
}

function EditPostForm({ post }: { post: PostDetail }): ReactElement {
  const { t } = useTranslation();
  const form = useEditPostForm(post);

  return (
    <FormScreen
      form={form}
      title={post.parentId ? t("community.editor.editReplyTitle") : t("community.editor.editTitle")}
      subtitle={getChannelName(post.channel)}
      backIcon="close"
    >
      <PostFields />
    </FormScreen>
  );
}

function PostFields({ autoFocus = false }: { autoFocus?: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        name="text"
        label={t("community.editor.text")}
        placeholder={t("community.editor.placeholder")}
        multiline
        autoFocus={autoFocus}
        maxLength={MAX_POST_LENGTH}
      />
      <PhotosField
        name="photos"
        purpose="post"
        limit={MAX_POST_PHOTO_COUNT}
        label={t("community.editor.photos")}
      />
    </>
  );
}
