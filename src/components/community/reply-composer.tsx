import { FormikProvider, useFormikContext } from "formik";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";

import type { PostSummary } from "@/api/generated";
import { QuotedReply } from "@/components/community/quoted-reply";
import { PhotoThumbnail } from "@/components/media/photo-thumbnail";
import { ComposerRow } from "@/components/ui/composer-row";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { spacing } from "@/constants/theme";
import {
  MAX_POST_PHOTO_COUNT,
  useReplyForm,
  type PostFormValues,
} from "@/hooks/community/use-post-form";
import { usePhotosField } from "@/hooks/media/use-photos-field";
import type { SubmitFailure } from "@/hooks/use-form";
import { useFormField } from "@/hooks/use-form-field";
import { joinLines } from "@/utils/join-lines";

type ReplyComposerProps = {
  postId: string;
  autoFocus: boolean;
  quotedReply: PostSummary | null;
  onQuoteCleared: () => void;
  onSent: (replyId: string) => void;
};

export function ReplyComposer({
  postId,
  autoFocus,
  quotedReply,
  onQuoteCleared,
  onSent,
}: ReplyComposerProps): ReactElement {
  const { t } = useTranslation();
  const form = useReplyForm({
    postId,
    quotedId: quotedReply?.id,
    onSent: (replyId) => {
      onQuoteCleared();
      onSent(replyId);
    },
  });

  return (
    <FormikProvider value={form}>
      {quotedReply?.author && (
        <View style={styles.quoteRow}>
          <QuotedReply
            authorName={quotedReply.author.displayName}
            text={joinLines(quotedReply.text, " ")}
          />
          <IconButton
            icon="close"
            variant="ghost"
            label={t("community.composer.removeQuote")}
            onPress={onQuoteCleared}
          />
        </View>
      )}
      <ReplyFields autoFocus={autoFocus} quotedId={quotedReply?.id} />
    </FormikProvider>
  );
}

type ReplyFieldsProps = { autoFocus: boolean; quotedId?: string };

function ReplyFields({ autoFocus, quotedId }: ReplyFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { status, isSubmitting, submitForm } = useFormikContext<PostFormValues>();
  const textField = useFormField<string>("text");
  const photosField = usePhotosField({
    name: "photos",
    purpose: "post",
    limit: MAX_POST_PHOTO_COUNT,
  });
  const inputRef = useRef<TextInput>(null);
  const { photos } = photosField;
  const error =
    textField.error ?? photosField.error ?? (status as SubmitFailure | undefined)?.message;

  useEffect(() => {
    if (quotedId) inputRef.current?.focus();
  }, [quotedId]);

  return (
    <>
      {!!error && <Notice tone="danger" message={error} />}
      {photos.length > 0 && (
        <View style={styles.row}>
          {photos.map((photo, index) => (
            <View key={photo.key} style={styles.thumbnail}>
              <PhotoThumbnail
                photo={photo}
                index={index}
                photoCount={photos.length}
                hasCover={false}
                progress={photosField.getProgress(photo)}
                onMove={(targetIndex) => photosField.movePhoto(photo.key, targetIndex)}
                onRetry={photosField.retryUploads}
                onRemove={() => photosField.removePhoto(photo.key)}
              />
            </View>
          ))}
        </View>
      )}
      <ComposerRow
        ref={inputRef}
        autoFocus={autoFocus}
        aria-label={t("community.composer.placeholder")}
        placeholder={t("community.composer.placeholder")}
        readOnly={isSubmitting}
        value={textField.value}
        onChangeText={textField.setValue}
        photoAction={{
          label: t("media.field.add"),
          disabled: photosField.isFull || isSubmitting,
          onPress: photosField.addPhotos,
        }}
        sendAction={{
          label: t("community.composer.send"),
          isLoading: isSubmitting,
          disabled: textField.value.trim() === "" && photos.length === 0,
          onPress: submitForm,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  quoteRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  thumbnail: { flex: 1, maxWidth: 112 },
});
