import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Verification } from "@/api/generated";
import { invalidateOperations } from "@/api/query-client";
import { TopicRow } from "@/components/account/topic-row";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenIntro } from "@/components/ui/screen-intro";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SkeletonIntro } from "@/components/ui/skeleton-intro";
import { useOwnVerification } from "@/hooks/verification/use-own-verification";

import { VerificationFacts } from "./verification-facts";
import { VerifiedProfile } from "./verified-profile";

const BENEFITS = [
  { key: "seal", icon: "check-decagram", tone: "success" },
  { key: "map", icon: "map-marker-outline", tone: "accent" },
  { key: "privacy", icon: "lock-outline", tone: "info" },
] as const;

const ILLUSTRATIONS_BY_STATUS = {
  none: "chameleon",
  pending: "egg",
  approved: "agama",
  rejected: "tortoise",
  withdrawn: "tortoise",
} as const;

export function VerificationScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnVerification();

  return (
    <Screen>
      <ScreenHeader title={t("verification.title")} />
      <QueryView query={query} skeleton={<SkeletonIntro />}>
        {({ latestRequest }) => <VerificationContent request={latestRequest} />}
      </QueryView>
    </Screen>
  );
}

function VerificationContent({ request }: { request: Verification | null }): ReactElement {
  const { t } = useTranslation();
  const status = request?.status ?? "none";
  const canApply = status !== "pending" && status !== "approved";

  return (
    <>
      <ScrollContent onRefresh={() => invalidateOperations("getOwnVerification", "getAccount")}>
        <ScreenIntro
          illustration={ILLUSTRATIONS_BY_STATUS[status]}
          title={t(`verification.intros.${status}.title`)}
          message={t(`verification.intros.${status}.message`)}
        />
        {status === "approved" && <VerifiedProfile />}
        {request ? (
          <VerificationFacts request={request} />
        ) : (
          <ListGroup>
            {BENEFITS.map(({ key, icon, tone }) => (
              <TopicRow
                key={key}
                icon={icon}
                tone={tone}
                title={t(`verification.benefits.${key}.title`)}
                message={t(`verification.benefits.${key}.message`)}
              />
            ))}
          </ListGroup>
        )}
      </ScrollContent>
      {canApply && (
        <BottomBar>
          <Button
            label={request ? t("verification.applyAgain") : t("verification.apply")}
            onPress={() => router.navigate("/account/verification/new")}
          />
        </BottomBar>
      )}
    </>
  );
}
