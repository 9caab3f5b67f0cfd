import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import type { ChannelSummary, PhotoEventSummary } from "@/api/generated";
import { getPhotoEventOptions } from "@/api/generated/@tanstack/react-query.gen";
import { DateField } from "@/components/form/date-field";
import { FieldFrame, type FieldProps } from "@/components/form/field-frame";
import { FormScreen } from "@/components/form/form-screen";
import { TextField } from "@/components/form/text-field";
import { IconButton } from "@/components/ui/icon-button";
import { QueryScreen } from "@/components/ui/query-screen";
import { SelectBox } from "@/components/ui/select-box";
import { channelPickerRequest } from "@/hooks/event-moderation/channel-picker";
import {
  MAX_EVENT_DESCRIPTION_LENGTH,
  useEventForm,
} from "@/hooks/event-moderation/use-event-form";
import { useEditorQuery } from "@/hooks/use-editor-query";
import { useFormField } from "@/hooks/use-form-field";
import { getToday } from "@/utils/calendar-date";
import { getChannelName } from "@/utils/community";

export function NewEventScreen(): ReactElement {
  return <EventForm />;
}

export function EditEventScreen({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useEditorQuery(getPhotoEventOptions({ path: { event_id: eventId } }));

  return (
    <QueryScreen query={query} title={t("communityModeration.events.edit")}>
      {(event) => <EventForm event={event} />}
    </QueryScreen>
  );
}

function EventForm({ event }: { event?: PhotoEventSummary }): ReactElement {
  const { t } = useTranslation();
  const { form, deleteEvent } = useEventForm(event);

  return (
    <FormScreen
      form={form}
      title={event ? t("communityModeration.events.edit") : t("communityModeration.events.new")}
      subtitle={event && getChannelName(event.channel)}
      submitLabel={event ? undefined : t("communityModeration.events.start")}
      actions={
        event && (
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t("communityModeration.events.delete.action")}
            onPress={() => deleteEvent(event.id)}
          />
        )
      }
    >
      {!event && (
        <ChannelField name="channel" label={t("communityModeration.events.fields.channel")} />
      )}
      <TextField
        name="theme"
        label={t("communityModeration.events.fields.theme")}
        placeholder={t("communityModeration.events.fields.themePlaceholder")}
      />
      <TextField
        name="description"
        label={t("communityModeration.events.fields.description")}
        multiline
        maxLength={MAX_EVENT_DESCRIPTION_LENGTH}
      />
      <DateField
        name="lastDay"
        label={t("photoEvents.lastDay")}
        hint={t("communityModeration.events.fields.lastDayHint")}
        minimumDate={getToday()}
      />
    </FormScreen>
  );
}

function ChannelField({ name, label }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<ChannelSummary | null>(name);

  const pickChannel = async () => {
    Keyboard.dismiss();
    const channel = await channelPickerRequest.open();
    if (channel) setValue(channel);
  };

  return (
    <FieldFrame label={label} error={error}>
      <SelectBox
        label={label}
        icon="forum-outline"
        value={value && getChannelName(value)}
        placeholder={t("communityModeration.events.pickChannel")}
        hasError={!!error}
        onPress={pickChannel}
      />
    </FieldFrame>
  );
}
