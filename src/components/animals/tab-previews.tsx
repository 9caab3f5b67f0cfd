import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordDisc } from "@/components/records/record-disc";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useOwnPedigree } from "@/hooks/pedigree/use-own-pedigree";
import type { ScheduledAnimal } from "@/utils/feeding-schedule";
import { PARENT_ROLES } from "@/utils/pedigree";
import { selectRecords } from "@/utils/records";

import type { AnimalTab } from "./animal-tabs";

type TabPreviewsProps = { animal: ScheduledAnimal; onOpenTab: (tab: AnimalTab) => void };

/** Leads to the two tabs that start outside a phone's screen. */
export function TabPreviews({ animal, onOpenTab }: TabPreviewsProps): ReactElement {
  const { t } = useTranslation();
  const { root } = useOwnPedigree(animal.id);
  const [diaryEntry] = selectRecords(animal.recentRecords, "diary");
  const hasParent = PARENT_ROLES.some((role) => root?.[role]);
  const parentNames = PARENT_ROLES.map((role) => root?.[role]?.name ?? t("pedigree.unknown"));

  return (
    <ListGroup>
      <ListRow
        leading={<RecordDisc kind="diary" />}
        title={t("animals.detail.latest.diary")}
        subtitle={diaryEntry?.text ?? t("records.noEntry")}
        subtitleLineCount={2}
        onPress={() => onOpenTab("diary")}
      />
      <ListRow
        leading={<IconDisc icon="family-tree" />}
        title={t("animals.detail.parents")}
        subtitle={hasParent ? parentNames.join(" × ") : t("records.noEntry")}
        subtitleLineCount={2}
        onPress={() => onOpenTab("pedigree")}
      />
    </ListGroup>
  );
}
