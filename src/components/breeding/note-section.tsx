import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/panel";
import { Section } from "@/components/ui/section";

/** Renders nothing for an empty `note`. */
export function NoteSection({ note }: { note: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!note) return null;

  return (
    <Section caption={t("breeding.detail.note")}>
      <Panel>
        <AppText selectable>{note}</AppText>
      </Panel>
    </Section>
  );
}
