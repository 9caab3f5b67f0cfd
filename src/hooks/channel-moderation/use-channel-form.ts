import Joi from "joi";
import { useTranslation } from "react-i18next";

import {
  archiveChannel,
  createChannel,
  unarchiveChannel,
  updateChannel,
  type ChannelAttributes,
  type ChannelSummary,
} from "@/api/generated";
import type { ButtonAction } from "@/components/ui/button";
import { refreshChannelQueries } from "@/hooks/community/community-cache";
import { useCreateRequest } from "@/hooks/use-create-request";
import { useForm, type Form } from "@/hooks/use-form";
import { useGoBack } from "@/hooks/use-go-back";
import { useServices } from "@/services/services-context";
import { showToast } from "@/state/toast";
import { createRequiredTextSchema } from "@/utils/validation";

const MAX_NAME_LENGTH = 50;
export const MAX_CHANNEL_DESCRIPTION_LENGTH = 200;

const EMPTY_VALUES: ChannelAttributes = {
  group: "general",
  germanName: "",
  englishName: "",
  germanDescription: "",
  englishDescription: "",
  illustration: "terrarium",
};

const schema = Joi.object({
  germanName: createRequiredTextSchema(MAX_NAME_LENGTH),
  germanDescription: createRequiredTextSchema(MAX_CHANNEL_DESCRIPTION_LENGTH),
  englishName: createRequiredTextSchema(MAX_NAME_LENGTH),
  englishDescription: createRequiredTextSchema(MAX_CHANNEL_DESCRIPTION_LENGTH),
});

type ChannelFormResult = { form: Form<ChannelAttributes>; archiveAction: ButtonAction | undefined };

/** Edits `channel`, or creates a channel without it. */
export function useChannelForm(channel: ChannelSummary | undefined): ChannelFormResult {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { sendCreate } = useCreateRequest();
  const goBack = useGoBack();

  const closeForm = async (message: string) => {
    await refreshChannelQueries();
    showToast(message);
    goBack();
  };

  const form = useForm<ChannelAttributes>({
    initialValues: channel ?? EMPTY_VALUES,
    schema,
    onSubmit: async (content) => {
      const update = ({ id }: ChannelSummary) =>
        updateChannel({ path: { channel_id: id }, body: content });
      if (channel) await update(channel);
      else await sendCreate({ content, create: (body) => createChannel({ body }), update });
      await closeForm(t("communityModeration.channels.saved"));
    },
  });

  const toggleArchived = async ({ id, isArchived }: ChannelSummary): Promise<boolean> => {
    const action = isArchived ? "unarchive" : "archive";
    const isConfirmed = await dialogs.confirm({
      title: t(`communityModeration.channels.${action}.title`),
      message: t(`communityModeration.channels.${action}.message`),
      confirmLabel: t(`communityModeration.channels.${action}.action`),
      isDestructive: !isArchived,
    });
    if (!isConfirmed) return false;
    await (isArchived ? unarchiveChannel : archiveChannel)({ path: { channel_id: id } });
    await closeForm(t(`communityModeration.channels.${action}.result`));
    return true;
  };

  const archiveAction: ButtonAction | undefined = channel && {
    label: t(`communityModeration.channels.${channel.isArchived ? "unarchive" : "archive"}.action`),
    icon: "archive-outline",
    // Archiving closes the form, which would discard its changes.
    disabled: form.hasUnsavedChanges,
    onPress: () => form.runAction(() => toggleArchived(channel)),
  };

  return { form, archiveAction };
}
