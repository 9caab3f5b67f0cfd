import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TransferContent, UserSummary } from "@/api/generated";
import { AnimalName } from "@/components/animals/animal-name";
import { Photo } from "@/components/media/photo";
import { PedigreeTree } from "@/components/pedigree/pedigree-tree";
import { RecordDisc } from "@/components/records/record-disc";
import { AppText } from "@/components/ui/app-text";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { radii, spacing } from "@/constants/theme";
import { getAnimalIllustration, getAnimalSpeciesName } from "@/utils/animal";
import { formatDecimal } from "@/utils/format-number";
import { joinDetails } from "@/utils/join-text";
import { getUserName } from "@/utils/user-name";

const RECORD_KINDS = ["weight", "shedding", "feeding"] as const;
const DISC_SIZE = 28;

type TransferPreviewProps = { seller: UserSummary; content: TransferContent };

export function TransferPreview({ seller, content }: TransferPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { animal, proofNumber } = content;

  return (
    <>
      <View style={styles.intro}>
        <Photo
          mediaId={animal.photoId}
          size="medium"
          illustration={getAnimalIllustration(animal)}
          style={styles.photo}
        />
        <AnimalName animal={animal} variant="detailTitle" align="center" lineCount={2} />
        <AppText variant="secondary" align="center">
          {joinDetails(getAnimalSpeciesName(animal), animal.morph)}
        </AppText>
        <AppText align="center">
          {t("transfers.offer.intro", { name: getUserName(seller) })}
        </AppText>
      </View>
      <Section caption={t("transfers.offer.included")} footnote={t("transfers.offer.footnote")}>
        <ListGroup>
          <ListRow
            leading={<IconDisc icon="image-multiple-outline" tone="neutral" size={DISC_SIZE} />}
            title={t("transfers.offer.photoCount")}
            value={formatDecimal(content.photoCount)}
            valueVariant="figure"
          />
          {RECORD_KINDS.map((kind) => (
            <ListRow
              key={kind}
              leading={<RecordDisc kind={kind} size={DISC_SIZE} />}
              title={t(`transfers.offer.${kind}Count`)}
              value={formatDecimal(content[`${kind}Count`])}
              valueVariant="figure"
            />
          ))}
          <ListRow
            leading={<IconDisc icon="file-certificate-outline" tone="success" size={DISC_SIZE} />}
            title={t("transfers.offer.proof")}
            value={proofNumber ?? t("transfers.offer.noProof")}
            valueVariant={proofNumber ? "figure" : "body"}
          />
        </ListGroup>
      </Section>
      {(animal.father ?? animal.mother) && (
        <Section caption={t("pedigree.title")}>
          <PedigreeTree root={animal} isCompact />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: "center", gap: spacing.xs },
  photo: { width: 200, height: 150, marginBottom: spacing.sm, borderRadius: radii.tile },
});
