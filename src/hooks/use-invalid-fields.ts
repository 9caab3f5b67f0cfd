import { createContext, useRef, type RefObject } from "react";
import { Keyboard, type View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { spacing } from "@/constants/theme";

type InvalidField = { view: View; focusInput?: () => void };

type InvalidFields = {
  /** Returns the function that unregisters `field`. */
  registerField: (field: InvalidField) => () => void;
  /** Scrolls to the registered field that comes first on screen, and focuses its input. */
  revealFirstField: () => Promise<void>;
};

/** The fields that show an error in the surrounding scroll view. */
export const InvalidFieldsContext = createContext<InvalidFields | null>(null);

function measureField(
  field: InvalidField,
  content: View,
): Promise<InvalidField & { x: number; y: number }> {
  return new Promise((resolve) =>
    field.view.measureLayout(content, (x, y) => resolve({ ...field, x, y })),
  );
}

type InvalidFieldsResult = {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  invalidFields: InvalidFields;
};

/** Attach `contentRef` to the only child of the scroll view. */
export function useInvalidFields(): InvalidFieldsResult {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const fieldsRef = useRef(new Set<InvalidField>());

  function registerField(field: InvalidField): () => void {
    fieldsRef.current.add(field);
    return () => void fieldsRef.current.delete(field);
  }

  async function revealFirstField(): Promise<void> {
    const content = contentRef.current;
    if (!content) return;
    const fields = await Promise.all(
      [...fieldsRef.current].map((field) => measureField(field, content)),
    );
    const [firstField] = fields.sort((first, second) => first.y - second.y || first.x - second.x);
    if (!firstField) return;

    const { y, focusInput } = firstField;
    // An opening keyboard also scrolls, which would interrupt the animation.
    scrollViewRef.current?.scrollTo({ y: Math.max(0, y - spacing.lg), animated: !focusInput });
    if (focusInput) focusInput();
    else Keyboard.dismiss();
  }

  return { scrollViewRef, contentRef, invalidFields: { registerField, revealFirstField } };
}
