import type { ReactElement } from "react";

import { Icon } from "@/components/ui/icon";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";

type CheckboxRowProps = Pick<ListRowProps, "title" | "subtitle" | "disabled"> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function CheckboxRow({ value, onChange, ...rowProps }: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      titleVariant="body"
      hasChevron={false}
      onPress={() => onChange(!value)}
      leading={
        <Icon
          name={value ? "checkbox-marked" : "checkbox-blank-outline"}
          size={24}
          color={value ? "accentText" : "textSecondary"}
        />
      }
    />
  );
}
