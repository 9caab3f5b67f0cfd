import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Divider } from "@/components/ui/divider";
import { Panel } from "@/components/ui/panel";

type ListGroupProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** A panel with a divider between its direct children. Renders nothing without children. */
export function ListGroup({ children, style }: ListGroupProps): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <Panel isPadded={false} style={style}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}
