import createQrCode from "qrcode-generator";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { colors, radii } from "@/constants/theme";

/** The light margin that scanners need, in modules. */
const QUIET_ZONE = 4;
const AUTOMATIC_VERSION = 0;

type QrCodeProps = {
  /** ASCII text, such as a URL. */
  value: string;
  size: number;
  /** The accessible name. */
  label: string;
};

function encodeAsPath(value: string): { path: string; sideLength: number } {
  const code = createQrCode(AUTOMATIC_VERSION, "M");
  code.addData(value);
  code.make();

  const moduleCount = code.getModuleCount();
  let path = "";
  for (let row = 0; row < moduleCount; row++) {
    for (let column = 0; column < moduleCount; column++) {
      if (code.isDark(row, column)) path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
    }
  }
  return { path, sideLength: moduleCount + 2 * QUIET_ZONE };
}

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ value, size, label }: QrCodeProps): ReactElement {
  const { path, sideLength } = encodeAsPath(value);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityIgnoresInvertColors
      style={styles.frame}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
        <Path d={path} fill={colors.dark.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", borderRadius: radii.thumbnail, backgroundColor: "white" },
});
