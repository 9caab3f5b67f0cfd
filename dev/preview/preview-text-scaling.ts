import { Dimensions, Text, TextInput, type TextProps } from "react-native";

/** The elements that react-native-web renders for `Text` and `TextInput`. */
const TEXT_SELECTOR = "[dir=auto], [dir=auto] span";
const MIN_FIT_PERCENT = 30;

type Fiber = { type: unknown; memoizedProps: TextProps; return: Fiber | null };

/** react-native-web passes no scaling prop to the DOM, so they are read from the component. */
function getTextProps(element: HTMLElement): TextProps {
  const [, hostFiber] = Object.entries(element).find(([key]) => key.includes("reactFiber")) ?? [];
  let fiber: Fiber | null = hostFiber;
  while (fiber && fiber.type !== Text && fiber.type !== TextInput) fiber = fiber.return;
  return fiber?.memoizedProps ?? {};
}

function scaleText(element: HTMLElement, props: TextProps, fontScale: number): void {
  const { style } = element;
  const isNested = element.dir !== "auto";
  if (style.fontSize.startsWith("calc") || (isNested && !style.fontSize)) return;

  const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  // Nested text inherits values that are already scaled.
  const { fontSize, lineHeight } = isNested ? style : getComputedStyle(element);
  if (maxScale || !isNested) {
    style.setProperty("--font-scale", String(Math.min(fontScale, maxScale || Infinity)));
  }
  style.fontSize = `calc(${fontSize} * var(--font-scale) * var(--fit-scale, 1))`;
  if (lineHeight.endsWith("px") && !style.lineHeight.startsWith("calc")) {
    style.lineHeight = `calc(${lineHeight} * var(--font-scale))`;
  }
}

function shrinkTextToFit(element: HTMLElement): void {
  for (let percent = 100; percent >= MIN_FIT_PERCENT; percent -= 2) {
    element.style.setProperty("--fit-scale", String(percent / 100));
    // Glyphs may extend a few pixels below their last line.
    const hasHiddenLine = element.scrollHeight > element.clientHeight + 8;
    if (!hasHiddenLine && element.scrollWidth <= element.clientWidth) return;
  }
}

/** Applies a system font scale and `adjustsFontSizeToFit`, which a browser lacks, to all text. */
export function startTextScaling(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get("window"), { fontScale });
  reportFontScale();
  Dimensions.addEventListener("change", reportFontScale);

  const observer = new MutationObserver(() => {
    const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map((element) => ({
      element,
      props: getTextProps(element),
    }));
    for (const { element, props } of texts) scaleText(element, props, fontScale);
    for (const { element, props } of texts) {
      if (props.adjustsFontSizeToFit) shrinkTextToFit(element);
    }
    observer.takeRecords();
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ["style"],
  });
}
