import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { spacing } from "@/constants/theme";
import { getOwnSlotAction, openPedigree } from "@/hooks/pedigree/pedigree-navigation";
import { useOwnPedigree } from "@/hooks/pedigree/use-own-pedigree";

import { OffspringSection } from "./offspring-section";
import { PedigreeTree } from "./pedigree-tree";

/** The pedigree inside the animal detail, which supplies scrolling and the gutter. */
export function PedigreeTab({ animalId }: { animalId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { root, offspring } = useOwnPedigree(animalId);
  if (!root) return null;

  return (
    <View style={styles.tab}>
      <PedigreeTree root={root} isCompact getSlotAction={getOwnSlotAction} />
      <Button
        label={t("pedigree.open")}
        icon="family-tree"
        variant="secondary"
        isCompact
        onPress={() => openPedigree(animalId)}
      />
      <OffspringSection offspring={offspring} />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { gap: spacing.lg },
});
