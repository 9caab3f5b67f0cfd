import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { StrokePath } from "./stroke-path";

const DEFAULT_PALETTE = { sun: "#E8A33A", stone: "#6A5740" };

const PATHS = {
  rays: "M298.9,163.9l22.8,-7.4M277.3,126.4l17.8,-16.1M242.3,101l9.8,-21.9M200,92v-24M157.7,101l-9.8,-21.9M122.7,126.4l-17.8,-16.1M101.1,163.9l-22.8,-7.4",
  disc: "M274.7,200h-149.4c-0.6-9.3 0.7-18.7 3.7-27.5c3.7-11 9.8-21.3 18-29.5c21.1-21.1 54.2-27.7 81.7-16.3c10.8,4.5 20.3,11.7 27.9,20.4c5.9,6.8 10.8,14.8 13.7,23.3c3.3,9.6 5.1,19.4 4.4,29.6z",
  stone: "M72 250C80 212 102 193 138 193H258C296 193 319 212 328 250Z",
};

/** A sun rising behind a stone. */
export function SunDrawing({
  palette = DEFAULT_PALETTE,
}: {
  palette?: typeof DEFAULT_PALETTE;
}): ReactElement {
  return (
    <G>
      <StrokePath d={PATHS.rays} stroke={palette.sun} strokeWidth={12} />
      <Path d={PATHS.disc} fill={palette.sun} />
      <Path d={PATHS.stone} fill={palette.stone} />
    </G>
  );
}
