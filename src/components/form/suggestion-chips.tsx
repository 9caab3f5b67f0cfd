import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { spacing } from "@/constants/theme";
import { useFormField } from "@/hooks/use-form-field";

type SuggestionChipsProps = {
  name: string;
  suggestions: string[];
  formatLabel?: (suggestion: string) => string;
};

/** Goes below the text field `name`, and fills it with one tap. */
export function SuggestionChips({
  name,
  suggestions,
  formatLabel,
}: SuggestionChipsProps): ReactNode {
  const { value, setValue } = useFormField<string>(name);
  if (suggestions.length === 0) return null;

  return (
    <ChipRow style={styles.chips}>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={formatLabel?.(suggestion) ?? suggestion}
          isSelected={suggestion === value}
          onPress={() => setValue(suggestion)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
