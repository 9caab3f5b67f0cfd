import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, type ScrollView } from "react-native";

import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { spacing } from "@/constants/theme";

const TABS = ["data", "weight", "shedding", "feeding", "diary", "pedigree"] as const;
/** Less than a tab's width, so that scrolling keeps the selected tab and its neighbours in view. */
const SCROLL_OFFSET_PER_TAB = 80;
const MAX_TAB_FONT_SCALE = 2;

export type AnimalTab = (typeof TABS)[number];

type AnimalTabsProps = { value: AnimalTab; onChange: (tab: AnimalTab) => void };

export function AnimalTabs({ value, onChange }: AnimalTabsProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const rowRef = useRef<ScrollView>(null);

  useEffect(() => {
    rowRef.current?.scrollTo({
      x:
        Math.max(0, TABS.indexOf(value) - 1) *
        SCROLL_OFFSET_PER_TAB *
        Math.min(fontScale, MAX_TAB_FONT_SCALE),
    });
  }, [value, fontScale]);

  return (
    <ChipRow ref={rowRef} style={styles.row}>
      {TABS.map((tab) => (
        <Chip
          key={tab}
          role="tab"
          label={t(`animals.detail.tabs.${tab}`)}
          isSelected={tab === value}
          onPress={() => onChange(tab)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.xs },
});
