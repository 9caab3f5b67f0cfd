import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingDetail } from "@/api/generated";
import { Section } from "@/components/ui/section";

import { PedigreeTree } from "./pedigree-tree";

/** Renders nothing unless the listed animal has a known parent. */
export function ListingPedigreeSection({
  pedigree,
}: Pick<ListingDetail, "pedigree">): ReactElement | null {
  const { t } = useTranslation();
  if (!pedigree?.father && !pedigree?.mother) return null;

  return (
    <Section title={t("pedigree.title")}>
      <PedigreeTree root={pedigree} isCompact />
    </Section>
  );
}
