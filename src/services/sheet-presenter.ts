import type { NativeStackNavigationOptions } from "expo-router";
import type { ComponentType, ReactNode } from "react";

export interface SheetFrameProps {
  heightRatio: number;
  children: ReactNode;
}

/** Presents a route as a sheet that covers `heightRatio` (0 to 1) of the screen. */
export interface SheetPresenter {
  getScreenOptions(heightRatio: number): NativeStackNavigationOptions;
  Frame: ComponentType<SheetFrameProps>;
}
