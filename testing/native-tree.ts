import { act, screen } from "@testing-library/react-native";
import type { ReactTestInstance } from "react-test-renderer";

const LAYOUT = { x: 0, y: 0, width: 390, height: 300 };

function findHostElements(
  root: ReactTestInstance,
  predicate: (element: ReactTestInstance) => boolean,
): ReactTestInstance[] {
  return root.findAll((element) => typeof element.type === "string" && predicate(element));
}

function isPressable({ props }: ReactTestInstance): boolean {
  return props.onClick !== undefined && !props.accessibilityElementsHidden && !props["aria-hidden"];
}

function getAccessibleName(element: ReactTestInstance | string): string {
  if (typeof element === "string") return element;
  const { props, children } = element;
  if (props["aria-hidden"]) return "";
  return (
    props["aria-label"] ?? props.accessibilityLabel ?? children.map(getAccessibleName).join("")
  );
}

/** Reports a size to every view that measures itself, so that its content renders. */
export function fireLayoutEvents(): void {
  for (const { props } of findHostElements(screen.UNSAFE_root, ({ props }) => props.onLayout)) {
    act(() => props.onLayout({ nativeEvent: { layout: LAYOUT }, persist: jest.fn() }));
  }
}

/** A browser shows such text, and a phone does not. */
export function findTextOutsideText(): string[] {
  return findHostElements(screen.UNSAFE_root, ({ type }) => type !== "Text").flatMap(
    ({ children }) => children.filter((child) => typeof child === "string"),
  );
}

/** Describes each pressable that has no name, or that VoiceOver skips because it is nested. */
export function findInaccessiblePressables(): string[] {
  return findHostElements(screen.UNSAFE_root, ({ props }) => props.accessible).flatMap(
    (element) => {
      const name = getAccessibleName(element);
      if (isPressable(element) && !name)
        return [`A pressable with role ${element.props.role} has no name.`];
      return findHostElements(element, (child) => child !== element && isPressable(child)).map(
        (child) => `"${getAccessibleName(child)}" is nested in "${name}".`,
      );
    },
  );
}
