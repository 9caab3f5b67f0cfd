import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ChannelGroup } from "@/api/generated";
import { ListGroup } from "@/components/ui/list-group";
import { Section } from "@/components/ui/section";

type ChannelGroupSectionProps = { group: ChannelGroup | "followed"; children: ReactNode };

export function ChannelGroupSection({ group, children }: ChannelGroupSectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Section caption={t(`community.groups.${group}`)}>
      <ListGroup>{children}</ListGroup>
    </Section>
  );
}
