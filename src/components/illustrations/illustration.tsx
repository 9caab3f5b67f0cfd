import type { ReactElement } from "react";
import { View } from "react-native";
import { Svg } from "react-native-svg";

import { AgamaDrawing } from "./agama";
import { ChameleonDrawing } from "./chameleon";
import { EggDrawing } from "./egg";
import { FeederInsectDrawing } from "./feeder-insect";
import { FrogDrawing } from "./frog";
import { GeckoDrawing } from "./gecko";
import { LampDrawing } from "./lamp";
import { MarkDrawing } from "./mark";
import { MonitorDrawing } from "./monitor";
import { SnakeDrawing } from "./snake";
import { SpiderDrawing } from "./spider";
import { SunDrawing } from "./sun";
import { TerrariumDrawing } from "./terrarium";
import { TortoiseDrawing } from "./tortoise";

// Every drawing uses the same 400 × 300 coordinate system.
const DRAWINGS = {
  sun: SunDrawing,
  mark: MarkDrawing,
  snake: SnakeDrawing,
  gecko: GeckoDrawing,
  agama: AgamaDrawing,
  chameleon: ChameleonDrawing,
  monitor: MonitorDrawing,
  tortoise: TortoiseDrawing,
  frog: FrogDrawing,
  spider: SpiderDrawing,
  egg: EggDrawing,
  terrarium: TerrariumDrawing,
  lamp: LampDrawing,
  "feeder-insect": FeederInsectDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

type IllustrationProps = {
  name: IllustrationName;
  /** Width in points. The height is three quarters of it. */
  size: number;
};

/** A decorative drawing on a transparent background, hidden from screen readers. */
export function Illustration({ name, size }: IllustrationProps): ReactElement {
  const Drawing = DRAWINGS[name];

  return (
    <View aria-hidden>
      <Svg width={size} height={size * 0.75} viewBox="0 0 400 300">
        <Drawing />
      </Svg>
    </View>
  );
}
