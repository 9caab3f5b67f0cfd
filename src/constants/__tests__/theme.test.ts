import { colors, type ColorName } from "@/constants/theme";

const TEXT_ON_BACKGROUND: [ColorName, ColorName][] = [
  ["text", "surfaceRaised"],
  ["textSecondary", "background"],
  ["textSecondary", "surfaceMuted"],
  ["onAccent", "accent"],
  ["accentText", "accentBackground"],
  ["success", "successBackground"],
  ["danger", "dangerBackground"],
  ["info", "infoBackground"],
  ["background", "danger"],
];

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(colors))("the %s theme", (_name, palette) => {
  it.each(TEXT_ON_BACKGROUND)("gives %s on %s a contrast of at least 5", (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(5);
  });
});
