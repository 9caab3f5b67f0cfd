import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { openAnimal, openRecordKinds } from "@/hooks/animals/animal-navigation";
import { animalSettings$ } from "@/state/animal-settings";
import { acceptsRecords } from "@/utils/animal";
import { describeAnimal } from "@/utils/animal-status";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";

type AnimalPressableProps = {
  animal: ScheduledAnimal;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A press opens the profile. A long press, or its screen reader action, adds a record. */
export function AnimalPressable({ animal, style, children }: AnimalPressableProps): ReactElement {
  const { t } = useTranslation();

  function addRecord(): void {
    animalSettings$.hasUsedLongPress.set(true);
    openRecordKinds(animal.id);
  }

  const longPressProps = acceptsRecords(animal) && {
    accessibilityActions: [{ name: "longpress", label: t("records.add") }],
    onAccessibilityAction: addRecord,
    onLongPress: addRecord,
  };

  return (
    <AppPressable
      aria-label={describeAnimal(animal)}
      onPress={() => openAnimal(animal.id)}
      style={style}
      {...longPressProps}
    >
      {children}
    </AppPressable>
  );
}
