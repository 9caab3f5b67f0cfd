import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ChannelGroup } from "@/api/generated";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";

type GroupChipsProps<Group> = { groups: Group[]; value: Group; onChange: (group: Group) => void };

export function GroupChips<Group extends ChannelGroup | "all" | "followed">({
  groups,
  value,
  onChange,
}: GroupChipsProps<Group>): ReactElement {
  const { t } = useTranslation();

  return (
    <ChipRow>
      {groups.map((group) => (
        <Chip
          key={group}
          role="radio"
          label={t(`community.groups.${group}`)}
          isSelected={group === value}
          onPress={() => onChange(group)}
        />
      ))}
    </ChipRow>
  );
}
