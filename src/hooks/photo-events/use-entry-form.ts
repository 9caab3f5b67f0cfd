import Joi from "joi";
import { useTranslation } from "react-i18next";

import { submitEventEntry } from "@/api/generated";
import { refreshEventQueries } from "@/hooks/community/community-cache";
import { convertToMediaIds, photosSchema, type FormPhoto } from "@/hooks/media/form-photos";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { showToast } from "@/state/toast";

type EntryFormValues = { photos: FormPhoto[]; consentAccepted: boolean };

const schema = Joi.object({
  photos: photosSchema.min(1).messages({ "array.min": "photoEvents.form.photoRequired" }),
  consentAccepted: Joi.boolean().valid(true),
});

export function useEntryForm(eventId: string): Form<EntryFormValues> {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return useForm<EntryFormValues>({
    initialValues: { photos: [], consentAccepted: false },
    schema,
    fieldAliases: { photoId: "photos" },
    onSubmit: async ({ photos }) => {
      const [photoId] = convertToMediaIds(photos);
      if (!photoId) throw new Error("photos passed validation without an uploaded photo.");
      await submitEventEntry({
        path: { event_id: eventId },
        body: { photoId, consentAccepted: true },
      });
      await refreshEventQueries();
      showToast(t("photoEvents.form.result"));
      goBack();
    },
  });
}
