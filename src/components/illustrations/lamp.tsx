import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { HIGHLIGHT_COLOR, INK_COLOR } from "./colors";
import { StrokePath } from "./stroke-path";

const DEFAULT_PALETTE = { dome: "#4F858A", light: "#E8A33A", fitting: "#8A7354", stone: "#8A7354" };

const PATHS = {
  outerLightCone:
    "M265.7,139.1l75.3,134c2,4.2-0.6,8.6-5.2,8.9h-271.5c-4.6-0.3-7.3-4.7-5.3-8.9l75.3-134c1.2-1.9 2.9-2.9 5.2-3.1h121c2.3,0.1 4,1.2 5.2,3.1z",
  innerLightCone: "M276,270h-152l44-134h64l44,134z",
  cable: "M200 34C200 8 232 8 252 18S296 30 312 14",
  socket:
    "M220,37v24c-0.2,3.9-3,6.8-7,7h-26c-3.9-0.2-6.8-3-7-7v-24c0.2-3.9 3-6.8 7-7h26c3.9,0.2 6.8,3 7,7z",
  socketVents: "M190 42v12M200 42v12M210 42v12",
  bulb: "M172,136a28,28 0 1 1 56,0a28,28 0 1 1-56,0z",
  bulbCore: "M183,136a17,17 0 1 1 34,0a17,17 0 1 1-34,0z",
  dome: "M274,134h-148c0.6-10.9 2.8-21.8 7.2-31.8c9-20.4 27-35.3 48.8-40.2h36c21.8,4.9 39.8,19.8 48.8,40.2c4.4,10 6.6,20.9 7.2,31.8z",
  domeShadow:
    "M196,62h22c21.8,4.9 39.8,19.8 48.8,40.2c4.4,10 6.6,20.9 7.2,31.8h-22c-0.6-10.9-2.8-21.8-7.2-31.8c-9-20.4-27-35.3-48.8-40.2z",
  domeHighlight: "M146 116C150 100 160 88 174 81",
  rim: "M276,141h-152c-7.9-0.5-8-12.7 0-13h152c7.9,0.5 8,12.7 0,13z",
  heatWaves:
    "M164,178c-6,5.6 -7.3,12.1 -4.2,19.6c3.2,7.5 1.8,14 -4.2,19.6M200,182c-4.7,6.7 -4.7,13.3 0,20c4.7,6.7 4.7,13.3 0,20M236,178c-3.2,7.5 -1.8,14 4.2,19.6c6,5.6 7.3,12.1 4.2,19.6",
  stone:
    "M237.8,240c16.2,0.2 30.9,5.9 40.9,18.9c3.7,4.9 6.7,10.5 8.9,16.2c1.3,3.5-1.1,6.6-4.6,6.9h-164.4c-3.4-0.2-5.8-3.2-4.8-6.6c1.8-5.9 4.9-11.7 8.8-16.4c9.7-11.7 24.8-15.3 39.4-16l75.8-3z",
  stoneHighlight:
    "M286.2,280.8c-5.9-13.7-16.6-25-31.1-29.4c-5.6-1.7-11.5-2.3-17.3-2.4l-75.8,3c-15.6,0.7-31.3,4.9-41,18.1c-2.4,3.2-4.3,6.9-5.8,10.6c-4.2-4.3 1.3-12.6 3.8-16.7c9.3-15.2 26.1-20.2 43-21l75.8-3c18.1,0.2 33.9,7.5 43.7,23c2,3.2 3.7,6.5 5.2,10c1.2,2.8 2,5.5-0.5,7.8z",
};

/** A dome lamp shining on a basking stone. */
export function LampDrawing({
  palette = DEFAULT_PALETTE,
}: {
  palette?: typeof DEFAULT_PALETTE;
}): ReactElement {
  return (
    <G>
      <Path d={PATHS.outerLightCone} fill={palette.light} fillOpacity={0.22} />
      <Path d={PATHS.innerLightCone} fill={palette.light} fillOpacity={0.24} />
      <StrokePath d={PATHS.cable} stroke={palette.fitting} strokeWidth={5} />
      <Path d={PATHS.socket} fill={palette.fitting} />
      <StrokePath d={PATHS.socketVents} stroke={INK_COLOR} strokeWidth={2.5} strokeOpacity={0.35} />
      <Path d={PATHS.bulb} fill={palette.light} />
      <Path d={PATHS.bulbCore} fill={HIGHLIGHT_COLOR} fillOpacity={0.65} />
      <Path d={PATHS.dome} fill={palette.dome} />
      <Path d={PATHS.domeShadow} fill={INK_COLOR} fillOpacity={0.18} />
      <StrokePath
        d={PATHS.domeHighlight}
        stroke={HIGHLIGHT_COLOR}
        strokeWidth={5}
        strokeOpacity={0.45}
      />
      <Path d={PATHS.rim} fill={palette.dome} />
      <Path d={PATHS.rim} fill={HIGHLIGHT_COLOR} fillOpacity={0.2} />
      <StrokePath d={PATHS.heatWaves} stroke={palette.light} strokeWidth={5} />
      <Path d={PATHS.stone} fill={palette.stone} />
      <Path d={PATHS.stoneHighlight} fill={palette.light} fillOpacity={0.55} />
    </G>
  );
}
