// Colors that are independent of a drawing's palette and of the color scheme.
export const INK_COLOR = "#2A1C0D";
export const HIGHLIGHT_COLOR = "#FFFDF7";
export const TONGUE_COLOR = "#D4604E";
