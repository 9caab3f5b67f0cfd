import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Handover, UserSummary } from "@/api/generated";
import { ProofAnimalRow } from "@/components/proofs/proof-animal-row";
import { ProofRow } from "@/components/proofs/proof-row";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { NotFoundState } from "@/components/ui/not-found-state";
import { Pill } from "@/components/ui/pill";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { SkeletonLayout } from "@/components/ui/skeleton-layout";
import { UserAvatar } from "@/components/users/user-avatar";
import { spacing } from "@/constants/theme";
import { useAnimal } from "@/hooks/animals/use-animals";
import { openProofForm } from "@/hooks/proofs/proof-navigation";
import { useHandover } from "@/hooks/transfers/use-handover";
import { getUserName } from "@/utils/user-name";

const STEP_SKELETON = (
  <SkeletonLayout rows={[{ height: 24, width: "55%" }, { height: 32 }]} listRowCount={1} />
);

const STATUS_TONES = {
  offered: "accent",
  accepted: "success",
  declined: "danger",
  withdrawn: "neutral",
} as const;

/** The seller's two steps after a sale: the proof and the transfer. */
export function HandoverScreen({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const { query, ...actions } = useHandover(listingId);

  return (
    <Screen>
      <ScreenHeader title={t("transfers.handover.title")} />
      <QueryView
        query={query}
        skeleton={
          <ScrollContent gap={spacing.xl}>
            {STEP_SKELETON}
            {STEP_SKELETON}
          </ScrollContent>
        }
      >
        {(handover) =>
          handover.animalId ? (
            <ScrollContent onRefresh={query.refetch} gap={spacing.xl}>
              <ProofStep animalId={handover.animalId} proof={handover.proof} />
              {handover.buyer && (
                <TransferStep handover={handover} buyer={handover.buyer} {...actions} />
              )}
            </ScrollContent>
          ) : (
            <NotFoundState
              title={t("transfers.handover.noAnimalTitle")}
              message={t("transfers.handover.noAnimalMessage")}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

type ProofStepProps = { animalId: string; proof: Handover["proof"] };

function ProofStep({ animalId, proof }: ProofStepProps): ReactElement {
  const { t } = useTranslation();
  const animal = useAnimal(animalId);

  return (
    <Section title={t("proofs.title")}>
      <AppText color="textSecondary">
        {t(proof ? "transfers.handover.proofIssued" : "transfers.handover.proofMissing")}
      </AppText>
      <ListGroup>
        {proof ? (
          <ProofRow proof={proof} />
        ) : (
          animal && (
            <ProofAnimalRow
              name={animal.name}
              facts={animal}
              photoId={animal.photoIds[0] ?? null}
            />
          )
        )}
      </ListGroup>
      {!proof && (
        <Button
          icon="file-certificate-outline"
          label={t("proofs.issue")}
          onPress={() => openProofForm(animalId)}
        />
      )}
    </Section>
  );
}

type TransferStepProps = Omit<ReturnType<typeof useHandover>, "query"> & {
  handover: Handover;
  buyer: UserSummary;
};

function TransferStep({
  handover,
  buyer,
  offerTransfer,
  withdrawTransfer,
  isPending,
}: TransferStepProps): ReactElement {
  const { t } = useTranslation();
  const { transferStatus: status, canOffer, proof } = handover;
  const closedStage = canOffer ? "available" : "unavailable";
  const stage = status === "offered" || status === "accepted" ? status : closedStage;

  return (
    <Section title={t("transfers.handover.transferTitle")}>
      <AppText color="textSecondary">
        {t(`transfers.handover.stages.${stage}`, { name: getUserName(buyer) })}
      </AppText>
      <ListGroup>
        <ListRow
          leading={<UserAvatar user={buyer} size={48} />}
          title={getUserName(buyer)}
          titleLineCount={1}
          accessory={
            status && <Pill tone={STATUS_TONES[status]} label={t(`transfers.statuses.${status}`)} />
          }
        />
      </ListGroup>
      {canOffer && (
        <Button
          icon="swap-horizontal"
          label={t("transfers.handover.offer")}
          variant={proof ? "accent" : "secondary"}
          isLoading={isPending}
          onPress={offerTransfer}
        />
      )}
      {status === "offered" && (
        <Button
          label={t("transfers.handover.withdraw")}
          variant="secondary"
          isLoading={isPending}
          onPress={withdrawTransfer}
        />
      )}
    </Section>
  );
}
