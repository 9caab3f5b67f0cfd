import type { ProofDetails, ProofFacts, PublicProof } from "@/api/generated";
import { i18n } from "@/i18n";

import { formatBirthDate } from "./format-date";
import { joinDetails } from "./join-text";
import { formatSex } from "./sex";
import { getUserName } from "./user-name";

/** "Balu × Nala" */
export function formatParents({ father, mother }: Pick<ProofDetails, "father" | "mother">): string {
  const unknownName = i18n.t("pedigree.unknown");
  if (!father.name && !mother.name) return unknownName;
  return `${father.name ?? unknownName} × ${mother.name ?? unknownName}`;
}

export function getIssuerName({ issuerName }: PublicProof): string {
  return getUserName({ displayName: issuerName ?? "", isDeleted: issuerName === null });
}

export function formatProtection(
  details: Pick<ProofDetails, "protectionStatus" | "isTradeProhibited">,
): string {
  return joinDetails(
    i18n.t(`proofs.protection.${details.protectionStatus}`),
    details.isTradeProhibited && i18n.t("proofs.protection.tradeProhibited"),
  );
}

export function listAnimalFacts({
  morph,
  sex,
  birthDate,
  birthDatePrecision,
}: ProofFacts): { title: string; value: string | null }[] {
  return [
    { title: i18n.t("animals.fields.morph"), value: morph },
    { title: i18n.t("animals.fields.sex"), value: formatSex(sex) },
    {
      title: i18n.t("animals.fields.birthDate"),
      value: birthDate && formatBirthDate(birthDate, birthDatePrecision),
    },
  ];
}
