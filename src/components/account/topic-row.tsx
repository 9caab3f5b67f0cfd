import type { ReactElement } from "react";

import type { IconName } from "@/components/ui/icon";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListRow } from "@/components/ui/list-row";
import type { Tone } from "@/constants/theme";

type TopicRowProps = { icon: IconName; tone: Tone; title: string; message: string };

export function TopicRow({ icon, tone, title, message }: TopicRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconDisc icon={icon} tone={tone} size={40} />}
      title={title}
      subtitle={message}
    />
  );
}
