import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TopicRow } from "@/components/account/topic-row";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenIntro } from "@/components/ui/screen-intro";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { SkeletonIntro } from "@/components/ui/skeleton-intro";
import { useAccountExport } from "@/hooks/privacy/use-account-export";

import { ArchiveDownloadBar } from "./archive-download-bar";
import { ArchiveFacts } from "./archive-facts";

const CONTENTS = [
  { key: "animals", icon: "turtle", tone: "success" },
  { key: "market", icon: "tag-multiple-outline", tone: "accent" },
  { key: "community", icon: "forum-outline", tone: "info" },
  { key: "files", icon: "image-multiple-outline", tone: "neutral" },
] as const;

const ILLUSTRATIONS_BY_STATUS = {
  none: "tortoise",
  pending: "egg",
  ready: "gecko",
  failed: "chameleon",
} as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, isRequesting, requestExport } = useAccountExport();

  return (
    <Screen>
      <ScreenHeader title={t("privacy.export.title")} />
      <QueryView query={query} skeleton={<SkeletonIntro />}>
        {({ latestExport }) => {
          const status = latestExport?.status ?? "none";
          const archive = status === "ready" ? latestExport : null;
          return (
            <>
              <ScrollContent onRefresh={query.refetch}>
                <ScreenIntro
                  illustration={ILLUSTRATIONS_BY_STATUS[status]}
                  title={t(`privacy.export.intros.${status}.title`)}
                  message={t(`privacy.export.intros.${status}.message`)}
                />
                {archive && <ArchiveFacts archive={archive} />}
                {archive?.canRenew && (
                  <Button
                    label={t("privacy.export.renew")}
                    variant="secondary"
                    isLoading={isRequesting}
                    onPress={requestExport}
                  />
                )}
                <ArchiveContents />
              </ScrollContent>
              {archive ? (
                <ArchiveDownloadBar archive={archive} />
              ) : (
                <BottomBar>
                  <Button
                    label={t(
                      status === "pending" ? "privacy.export.pending" : "privacy.export.request",
                    )}
                    disabled={status === "pending"}
                    isLoading={isRequesting}
                    onPress={requestExport}
                  />
                </BottomBar>
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}

function ArchiveContents(): ReactElement {
  const { t } = useTranslation();

  return (
    <Section
      caption={t("privacy.export.contentsCaption")}
      footnote={t("privacy.export.contentsFootnote")}
    >
      <ListGroup>
        {CONTENTS.map(({ key, icon, tone }) => (
          <TopicRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`privacy.export.contents.${key}.title`)}
            message={t(`privacy.export.contents.${key}.message`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
