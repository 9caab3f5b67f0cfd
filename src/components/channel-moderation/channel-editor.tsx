import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChannelGroup, type ChannelSummary } from "@/api/generated";
import { getChannelOptions } from "@/api/generated/@tanstack/react-query.gen";
import { IllustrationField } from "@/components/channel-moderation/illustration-field";
import { ChipsField } from "@/components/form/chips-field";
import { FormScreen } from "@/components/form/form-screen";
import { FormSection } from "@/components/form/form-section";
import { TextField } from "@/components/form/text-field";
import { QueryScreen } from "@/components/ui/query-screen";
import {
  MAX_CHANNEL_DESCRIPTION_LENGTH,
  useChannelForm,
} from "@/hooks/channel-moderation/use-channel-form";
import { useEditorQuery } from "@/hooks/use-editor-query";

const LANGUAGES = ["german", "english"] as const;

export function NewChannelScreen(): ReactElement {
  return <ChannelForm />;
}

export function EditChannelScreen({ channelId }: { channelId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useEditorQuery(getChannelOptions({ path: { channel_id: channelId } }));

  return (
    <QueryScreen query={query} title={t("communityModeration.channels.edit")}>
      {(channel) => <ChannelForm channel={channel} />}
    </QueryScreen>
  );
}

function ChannelForm({ channel }: { channel?: ChannelSummary }): ReactElement {
  const { t } = useTranslation();
  const { form, archiveAction } = useChannelForm(channel);

  return (
    <FormScreen
      form={form}
      title={
        channel ? t("communityModeration.channels.edit") : t("communityModeration.channels.new")
      }
      secondaryAction={archiveAction}
    >
      {LANGUAGES.map((language) => (
        <FormSection key={language}>
          <TextField
            name={`${language}Name`}
            label={t(`communityModeration.channels.fields.${language}Name`)}
          />
          <TextField
            name={`${language}Description`}
            label={t(`communityModeration.channels.fields.${language}Description`)}
            multiline
            maxLength={MAX_CHANNEL_DESCRIPTION_LENGTH}
          />
        </FormSection>
      ))}
      <ChipsField
        name="group"
        label={t("communityModeration.channels.fields.group")}
        options={Object.values(ChannelGroup).map((value) => ({
          value,
          label: t(`community.groups.${value}`),
        }))}
      />
      <IllustrationField
        name="illustration"
        label={t("communityModeration.channels.fields.illustration")}
        hint={t("communityModeration.channels.fields.illustrationHint")}
      />
    </FormScreen>
  );
}
