import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PhotoEventDetail } from "@/api/generated";
import { CheckboxField } from "@/components/form/checkbox-field";
import { FormScreen } from "@/components/form/form-screen";
import { PhotosField } from "@/components/media/photos-field";
import { LockedScreen } from "@/components/ui/locked-screen";
import { Notice } from "@/components/ui/notice";
import { QueryScreen } from "@/components/ui/query-screen";
import { useEntryForm } from "@/hooks/photo-events/use-entry-form";
import { usePhotoEvent } from "@/hooks/photo-events/use-photo-event";
import { getChannelName } from "@/utils/community";

export function SubmitEntryScreen({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const query = usePhotoEvent(eventId);

  return (
    <QueryScreen query={query} title={t("photoEvents.submit")}>
      {(event) =>
        event.canSubmit ? (
          <EntryForm event={event} />
        ) : (
          <LockedScreen
            title={t("photoEvents.form.locked")}
            message={t("errors.photo_event_closed")}
          />
        )
      }
    </QueryScreen>
  );
}

function EntryForm({ event }: { event: PhotoEventDetail }): ReactElement {
  const { t } = useTranslation();
  const form = useEntryForm(event.id);

  return (
    <FormScreen
      form={form}
      title={t("photoEvents.submit")}
      subtitle={event.theme}
      backIcon="close"
      submitLabel={t("photoEvents.form.submit")}
    >
      <PhotosField
        name="photos"
        purpose="event"
        limit={1}
        label={t("photoEvents.ownEntry")}
        hint={event.ownEntry ? t("photoEvents.form.replaceHint") : t("photoEvents.form.hint")}
      />
      <CheckboxField
        name="consentAccepted"
        label={t("photoEvents.form.consent")}
        hint={t("photoEvents.form.consentDetails", { channel: getChannelName(event.channel) })}
      />
      <Notice tone="neutral" icon="hand-heart-outline" message={t("photoEvents.form.welfare")} />
    </FormScreen>
  );
}
