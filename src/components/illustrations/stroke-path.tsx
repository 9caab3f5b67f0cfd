import { Path, type PathProps } from "react-native-svg";

/** An unfilled path with round caps and joins. */
export function StrokePath(props: PathProps) {
  return <Path fill="none" strokeLinecap="round" strokeLinejoin="round" {...props} />;
}
