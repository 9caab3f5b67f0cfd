import { use, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { spacing } from "@/constants/theme";
import { InvalidFieldsContext } from "@/hooks/use-invalid-fields";

/** The props that every field bound to a form takes. */
export type FieldProps = { name: string; label: string; hint?: string; disabled?: boolean };

type FieldFrameProps = {
  label?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  counter?: string;
  /** Called after a failed submit if this is the first invalid field. */
  focusInput?: () => void;
  children: ReactNode;
};

/** The label above a control and the hint or error below it. */
export function FieldFrame({
  label,
  hint,
  error,
  counter,
  focusInput,
  children,
}: FieldFrameProps): ReactElement {
  const invalidFields = use(InvalidFieldsContext);
  const frameRef = useRef<View>(null);
  const message = error ?? hint;

  useEffect(() => {
    if (!error || !frameRef.current) return undefined;
    return invalidFields?.registerField({ view: frameRef.current, focusInput });
  }, [error, focusInput, invalidFields]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {!!label && <AppText variant="caption">{label}</AppText>}
      {children}
      {!!(message || counter) && (
        <View style={styles.footer}>
          {!!error && <Icon name="alert-circle" size={16} color="danger" />}
          <AppText
            variant="secondary"
            color={error ? "danger" : "textSecondary"}
            style={styles.message}
          >
            {message}
          </AppText>
          {!!counter && (
            <AppText variant="secondary" style={styles.counter}>
              {counter}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm },
  footer: { flexDirection: "row", gap: 6, marginTop: -2, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
  counter: { marginLeft: spacing.md },
});
