import { Dimensions, type ScaledSize } from "react-native";

const DEFAULT_WINDOW = Dimensions.get("window");

/** Call it before rendering. The next test starts with the default window again. */
export function setWindowDimensions(dimensions: Partial<ScaledSize>): void {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, ...dimensions } });
}

beforeEach(() => setWindowDimensions({}));
