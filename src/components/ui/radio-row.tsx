import type { ReactElement } from "react";

import { Icon } from "@/components/ui/icon";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";

type RadioRowProps = Pick<
  ListRowProps,
  "title" | "titleLineCount" | "subtitle" | "icon" | "leading" | "disabled"
> & {
  isSelected: boolean;
  onPress: () => void;
};

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      titleVariant={isSelected ? "bodyStrong" : "body"}
      trailing={
        <Icon
          name={isSelected ? "radiobox-marked" : "radiobox-blank"}
          size={24}
          color={isSelected ? "accentText" : "textSecondary"}
        />
      }
    />
  );
}
