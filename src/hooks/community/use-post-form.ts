import Joi from "joi";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import {
  createPost,
  createReply,
  updatePost,
  type PostContent,
  type PostDetail,
} from "@/api/generated";
import { refreshPostQueries } from "@/hooks/community/community-cache";
import {
  convertToFormPhotos,
  convertToMediaIds,
  photosSchema,
  type FormPhoto,
} from "@/hooks/media/form-photos";
import { useCreateRequest } from "@/hooks/use-create-request";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { showToast } from "@/state/toast";
import { createOptionalTextSchema } from "@/utils/validation";

export const MAX_POST_LENGTH = 5000;
export const MAX_POST_PHOTO_COUNT = 4;

export type PostFormValues = { text: string; photos: FormPhoto[] };

type Content = Required<PostContent>;

const EMPTY_VALUES: PostFormValues = { text: "", photos: [] };

const FORM_OPTIONS = {
  schema: Joi.object({ text: createOptionalTextSchema(MAX_POST_LENGTH), photos: photosSchema }),
  fieldAliases: { photoIds: "photos" },
};

function convertToContent({ text, photos }: PostFormValues): Content {
  return { text, photoIds: convertToMediaIds(photos) };
}

export function useNewPostForm(channelId: string): Form<PostFormValues> {
  const { t } = useTranslation();
  const { sendCreate } = useCreateRequest();
  const goBack = useGoBack();

  return useForm({
    ...FORM_OPTIONS,
    initialValues: EMPTY_VALUES,
    onSubmit: async (values) => {
      const content = convertToContent(values);
      await sendCreate({
        content,
        create: (body) => createPost({ path: { channel_id: channelId }, body }),
        update: ({ id }) => updatePost({ path: { post_id: id }, body: content }),
      });
      await refreshPostQueries();
      showToast(t("community.editor.published"));
      goBack();
    },
  });
}

export function useEditPostForm(post: PostDetail): Form<PostFormValues> {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return useForm({
    ...FORM_OPTIONS,
    initialValues: { text: post.text, photos: convertToFormPhotos(post.photoIds) },
    onSubmit: async (values) => {
      await updatePost({ path: { post_id: post.id }, body: convertToContent(values) });
      await refreshPostQueries();
      showToast(t("community.editor.saved"));
      goBack();
    },
  });
}

type ReplyFormOptions = { postId: string; quotedId?: string; onSent: (replyId: string) => void };

export function useReplyForm({ postId, quotedId, onSent }: ReplyFormOptions): Form<PostFormValues> {
  const { sendCreate, resetCreate } = useCreateRequest();
  const form = useForm({
    ...FORM_OPTIONS,
    initialValues: EMPTY_VALUES,
    onSubmit: async (values, helpers) => {
      const content = convertToContent(values);
      const { data: reply } = await sendCreate({
        content,
        create: (body) => createReply({ path: { post_id: postId }, body: { ...body, quotedId } }),
        update: ({ id }) => updatePost({ path: { post_id: id }, body: content }),
      });
      resetCreate();
      helpers.resetForm();
      Keyboard.dismiss();
      void refreshPostQueries();
      onSent(reply.id);
    },
  });
  useDiscardConfirmation(form.dirty);

  return form;
}
