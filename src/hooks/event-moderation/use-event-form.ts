import { router } from "expo-router";
import Joi from "joi";
import { useTranslation } from "react-i18next";

import {
  createPhotoEvent,
  deletePhotoEvent,
  updatePhotoEvent,
  type ChannelSummary,
  type PhotoEventSummary,
} from "@/api/generated";
import { refreshEventQueries } from "@/hooks/community/community-cache";
import { useCreateRequest } from "@/hooks/use-create-request";
import { useFocusGuard } from "@/hooks/use-focus-guard";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";
import { getToday } from "@/utils/calendar-date";
import { addCalendarDays } from "@/utils/epoch-day";
import { createOptionalTextSchema, createRequiredTextSchema } from "@/utils/validation";

const DEFAULT_DURATION_DAYS = 14;
const MAX_THEME_LENGTH = 60;
export const MAX_EVENT_DESCRIPTION_LENGTH = 500;

type EventFormValues = {
  channel: ChannelSummary | null;
  theme: string;
  description: string;
  lastDay: string | null;
};

const schema = Joi.object({
  channel: Joi.object().required(),
  theme: createRequiredTextSchema(MAX_THEME_LENGTH),
  description: createOptionalTextSchema(MAX_EVENT_DESCRIPTION_LENGTH),
  lastDay: Joi.string().required(),
});

type EventFormResult = {
  form: Form<EventFormValues>;
  deleteEvent: (eventId: string) => Promise<void>;
};

/** Edits `event`, or creates an event without it. */
export function useEventForm(event: PhotoEventSummary | undefined): EventFormResult {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { sendCreate } = useCreateRequest();
  const goBack = useGoBack();
  const dismissTo = useFocusGuard(router.dismissTo);

  const form = useForm<EventFormValues>({
    initialValues: event ?? {
      channel: null,
      theme: "",
      description: "",
      lastDay: addCalendarDays(getToday(), DEFAULT_DURATION_DAYS),
    },
    schema,
    fieldAliases: { channelId: "channel" },
    onSubmit: async ({ channel, theme, description, lastDay }) => {
      if (!channel || !lastDay) throw new Error("channel or lastDay passed validation as null.");
      const content = { theme, description, lastDay };
      const update = ({ id }: PhotoEventSummary) =>
        updatePhotoEvent({ path: { event_id: id }, body: content });
      if (event) await update(event);
      else
        await sendCreate({
          content,
          scope: channel.id,
          create: (body) => createPhotoEvent({ body: { ...body, channelId: channel.id } }),
          update,
        });
      await refreshEventQueries();
      showToast(t("communityModeration.events.saved"));
      goBack();
    },
  });

  const confirmAndDelete = async (eventId: string): Promise<boolean> => {
    const isConfirmed = await dialogs.confirm({
      title: t("communityModeration.events.delete.title"),
      message: t("communityModeration.events.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await deletePhotoEvent({ path: { event_id: eventId } });
    showToast(t("communityModeration.events.delete.result"));
    dismissTo("/moderation/photo-events");
    await refreshEventQueries();
    return true;
  };

  const deleteEvent = (eventId: string) => form.runAction(() => confirmAndDelete(eventId));

  return { form, deleteEvent };
}
