import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { PublicProof } from "@/api/generated";
import { Photo } from "@/components/media/photo";
import { ScientificName } from "@/components/species/scientific-name";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Panel } from "@/components/ui/panel";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton } from "@/components/ui/skeleton";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { radii, spacing } from "@/constants/theme";
import { useProofVerification } from "@/hooks/proofs/use-proof-verification";
import { useGoBack } from "@/hooks/use-go-back";
import { getAnimalSpeciesName } from "@/utils/animal";
import { formatLongDate } from "@/utils/format-date";
import { getIssuerName, listAnimalFacts } from "@/utils/proofs";

/** The result of scanning a proof's QR code. It needs no session. */
export function SharedProofScreen({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { query, verification, reportProof } = useProofVerification(token);
  const proof = verification?.proof;

  return (
    <Screen>
      <ScreenHeader title={t("proofs.title")} />
      {!verification && (
        <QueryFallback
          query={query}
          skeleton={
            <ScrollContent>
              <Skeleton height={180} radius={radii.panel} />
              <SkeletonList />
            </ScrollContent>
          }
          notFound={<ErrorState error={null} onRetry={() => void query.refetch()} />}
        />
      )}
      {verification?.status === "unknown" && (
        <EmptyState
          illustration="chameleon"
          title={t("proofs.scan.unknownTitle")}
          message={t("proofs.scan.unknown")}
          action={{ label: t("common.done"), onPress: goBack }}
        />
      )}
      {proof && (
        <ScrollContent onRefresh={query.refetch}>
          <PublicProofContent proof={proof} />
          <Button
            variant="ghost"
            icon="flag-outline"
            label={t("proofs.actions.report")}
            onPress={() => reportProof(proof.id)}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

function PublicProofContent({ proof }: { proof: PublicProof }): ReactElement {
  const { t } = useTranslation();
  const { facts, isRevoked } = proof;
  const status = isRevoked ? "revoked" : "valid";
  const tone = isRevoked ? "danger" : "success";

  return (
    <>
      <Panel style={styles.statusPanel}>
        <IconDisc icon={isRevoked ? "close-thick" : "check-bold"} tone={tone} size={56} />
        <AppText role="heading" variant="detailTitle" color={tone}>
          {t(`proofs.${status}`)}
        </AppText>
        <AppText variant="figure">{proof.number}</AppText>
        <AppText variant="secondary" align="center">
          {t(`proofs.scan.${status}`)}
        </AppText>
      </Panel>
      <ListGroup>
        <ListRow title={t("proofs.fields.issuer")} value={getIssuerName(proof)} />
        <ListRow title={t("proofs.fields.issueDate")} value={formatLongDate(proof.issuedOn)} />
      </ListGroup>
      {!!proof.photoId && (
        <Photo
          mediaId={proof.photoId}
          size="medium"
          label={t("proofs.scan.photo")}
          style={styles.photo}
        />
      )}
      <ListGroup>
        <ListRow
          title={getAnimalSpeciesName(facts)}
          subtitle={facts.species && <ScientificName name={facts.species.scientificName} />}
        />
        {listAnimalFacts(facts).map(
          (fact) => !!fact.value && <ListRow key={fact.title} {...fact} />,
        )}
      </ListGroup>
      <AppText variant="secondary" align="center">
        {t("proofs.disclaimer")}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  statusPanel: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.lg },
  photo: { width: "100%", aspectRatio: 4 / 3, borderRadius: radii.panel },
});
