import type { TextStyle } from "react-native";

const sharedColors = {
  accent: "#E8A33A",
  onAccent: "#2A1C0D",
  /** Text and icons on a photo, always over `scrim` or a dark gradient. */
  onPhoto: "#FFFFFF",
  scrim: "rgba(20, 16, 11, 0.66)",
  transparent: "transparent",
};

const lightColors = {
  ...sharedColors,
  backdrop: "rgba(20, 16, 11, 0.48)",
  background: "#FAF5EA",
  surface: "#FFFDF7",
  surfaceMuted: "#F1E6CF",
  /** A selected element on top of `surfaceMuted`. */
  surfaceRaised: "#FFFDF7",
  border: "#E5D9C2",
  borderStrong: "#A38D68",
  text: "#33251A",
  textSecondary: "#6A5740",
  accentText: "#874C08",
  accentBackground: "#FBE9C6",
  success: "#3F6134",
  successBackground: "#E7F0DC",
  danger: "#A5362A",
  dangerBackground: "#F8E2DC",
  info: "#2F666B",
  infoBackground: "#DFEDED",
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...sharedColors,
  backdrop: "rgba(0, 0, 0, 0.72)",
  background: "#14100B",
  surface: "#221A12",
  surfaceMuted: "#30251A",
  surfaceRaised: "#4D3C29",
  border: "#3B2E1F",
  borderStrong: "#7D684B",
  text: "#F3E7D1",
  textSecondary: "#C2AD8B",
  accentText: "#EDB45C",
  accentBackground: "#3F2C10",
  success: "#9DBB7C",
  successBackground: "#25311B",
  danger: "#E98573",
  dangerBackground: "#3C211B",
  info: "#86BCC0",
  infoBackground: "#1B2F31",
};

export const colors = { light: lightColors, dark: darkColors };

export const recordColors = {
  feeding: "#E8A33A",
  weight: "#86BCC0",
  shedding: "#BDB2DC",
  diary: "#9DBB7C",
} as const;

/** Foreground and background pairs of pills, notices and icon discs. */
export const tones = {
  neutral: { foreground: "textSecondary", background: "surfaceMuted" },
  accent: { foreground: "accentText", background: "accentBackground" },
  accentSolid: { foreground: "onAccent", background: "accent" },
  success: { foreground: "success", background: "successBackground" },
  danger: { foreground: "danger", background: "dangerBackground" },
  info: { foreground: "info", background: "infoBackground" },
  onPhoto: { foreground: "onPhoto", background: "scrim" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const typography = {
  pageTitle: { fontFamily: "Solway_800ExtraBold", fontSize: 32, lineHeight: 38 },
  detailTitle: { fontFamily: "Solway_800ExtraBold", fontSize: 26, lineHeight: 32 },
  title: { fontFamily: "Solway_700Bold", fontSize: 20, lineHeight: 26 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: "600" },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  small: { fontSize: 11, lineHeight: 14, fontWeight: "400" },
  caption: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: "600",
    letterSpacing: 1.3,
    textTransform: "uppercase",
  },
  button: { fontSize: 16, lineHeight: 21, fontWeight: "700" },
  control: { fontSize: 14, lineHeight: 18, fontWeight: "500" },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  figure: { fontFamily: "SpaceMono_700Bold", fontSize: 16, lineHeight: 22, letterSpacing: -0.5 },
  figureLarge: {
    fontFamily: "SpaceMono_700Bold",
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.8,
  },
  figureSmall: {
    fontFamily: "SpaceMono_700Bold",
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: -0.4,
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The `maxFontSizeMultiplier` of headers and search fields, whose height is lost to the content. */
export const MAX_BAR_FONT_SCALE = 1.25;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
  gutter: 16,
  /** The horizontal padding inside rows, inputs and chips. */
  rowInset: 14,
} as const;

export const radii = { thumbnail: 12, control: 14, panel: 18, tile: 24, pill: 999 } as const;

export const sizes = {
  hairline: 1,
  touchTarget: 44,
  button: 52,
  minRegularScreenWidth: 360,
} as const;

/** The `boxShadow` of elements that float above the content. Panels have none. */
export const floatingShadow = "0 6px 16px rgba(20, 16, 11, 0.22)";
