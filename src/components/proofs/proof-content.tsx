import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OwnProof, ProofDetails } from "@/api/generated";
import { FactSection } from "@/components/animals/fact-section";
import { AppText } from "@/components/ui/app-text";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Panel } from "@/components/ui/panel";
import { QrCode } from "@/components/ui/qr-code";
import { Section } from "@/components/ui/section";
import { spacing } from "@/constants/theme";
import { formatLongDate } from "@/utils/format-date";
import { formatParents, formatProtection, listAnimalFacts } from "@/utils/proofs";

import { ProofAnimalRow } from "./proof-animal-row";
import { ProofStatusPill } from "./proof-status-pill";

const QR_CODE_SIZE = 176;

export function ProofContent({ proof }: { proof: OwnProof }): ReactElement {
  const { t } = useTranslation();
  const { facts, details } = proof;

  function listKeyFacts(details: ProofDetails): { title: string; value: string }[] {
    return [
      { title: t("animals.fields.origin"), value: t(`animals.origins.${details.origin}`) },
      { title: t("proofs.fields.parents"), value: formatParents(details) },
      { title: t("proofs.fields.protection"), value: formatProtection(details) },
      { title: t("proofs.fields.handover"), value: formatLongDate(details.handoverDate) },
    ];
  }

  return (
    <>
      <Panel style={styles.codePanel}>
        <ProofStatusPill isRevoked={proof.isRevoked} />
        <QrCode value={proof.url} size={QR_CODE_SIZE} label={t("proofs.qrCode")} />
        <View>
          <AppText variant="figure" align="center" selectable>
            {proof.number}
          </AppText>
          <AppText variant="secondary" align="center">
            {t("proofs.issuedOn", { date: formatLongDate(proof.issuedOn) })}
          </AppText>
        </View>
      </Panel>
      {!details && <Notice message={t("proofs.issuerDeleted")} />}
      <Section footnote={t("proofs.disclaimer")}>
        <ListGroup>
          <ProofAnimalRow name={details?.animalName} facts={facts} photoId={proof.photoId} />
          {details && listKeyFacts(details).map((fact) => <ListRow key={fact.title} {...fact} />)}
        </ListGroup>
      </Section>
      {details &&
        (["buyer", "seller"] as const).map((party) => (
          <Section key={party} caption={t(`proofs.${party}.title`)}>
            <ListGroup>
              <ListRow title={details[party].name} subtitle={details[party].address} />
            </ListGroup>
          </Section>
        ))}
      <FactSection
        caption={t("proofs.moreFacts")}
        facts={[
          { title: t("animals.fields.subspecies"), value: details?.subspecies },
          ...listAnimalFacts(facts),
          { title: t("animals.fields.marking"), value: details?.marking },
          { title: t("animals.fields.certificateNumber"), value: details?.certificateNumber },
          { title: t("pedigree.roles.father"), value: details?.father.identifier },
          { title: t("pedigree.roles.mother"), value: details?.mother.identifier },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  codePanel: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.lg },
});
