import type { ReactElement } from "react";
import { Path, type PathProps } from "react-native-svg";

/** An unfilled path with round caps and joins. */
export function StrokePath(props: PathProps): ReactElement {
  return <Path fill="none" strokeLinecap="round" strokeLinejoin="round" {...props} />;
}
