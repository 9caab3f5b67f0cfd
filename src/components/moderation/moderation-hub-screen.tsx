import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconDisc } from "@/components/ui/icon-disc";
import { ListGroup } from "@/components/ui/list-group";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { useModerationOverview } from "@/hooks/moderation/use-moderation-overview";

import { ModerationRow } from "./moderation-row";

export function ModerationHubScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useModerationOverview();

  return (
    <Screen>
      <ScreenHeader title={t("moderation.hub.title")} />
      <QueryView query={query}>
        {(counts) => (
          <ScrollContent onRefresh={query.refetch}>
            <Section caption={t("moderation.hub.queues")}>
              <ListGroup>
                <ModerationRow
                  leading={<IconDisc icon="flag-outline" tone="danger" />}
                  title={t("moderation.queue.title")}
                  subtitle={t("moderation.hub.reports")}
                  href="/moderation/reports"
                  openCount={counts.openReportCount}
                />
                <ModerationRow
                  leading={<IconDisc icon="check-decagram-outline" tone="success" />}
                  title={t("verification.queue.title")}
                  subtitle={t("moderation.hub.verifications")}
                  href="/moderation/verifications"
                  openCount={counts.pendingVerificationCount}
                />
                <ModerationRow
                  leading={<IconDisc icon="book-search-outline" tone="info" />}
                  title={t("speciesModeration.requests.title")}
                  subtitle={t("moderation.hub.speciesRequests")}
                  href="/moderation/species/requests"
                  openCount={counts.speciesRequestCount}
                />
                <ModerationRow
                  leading={<IconDisc icon="camera-outline" tone="accent" />}
                  title={t("communityModeration.events.title")}
                  subtitle={t("moderation.hub.events")}
                  href="/moderation/photo-events"
                  openCount={counts.judgingEventCount}
                />
              </ListGroup>
            </Section>
            <Section caption={t("moderation.hub.content")}>
              <ListGroup>
                <ModerationRow
                  icon="book-open-variant-outline"
                  title={t("speciesModeration.title")}
                  href="/moderation/species"
                />
                <ModerationRow
                  icon="forum-outline"
                  title={t("communityModeration.channels.title")}
                  href="/moderation/channels"
                />
                <ModerationRow
                  icon="calendar-star"
                  title={t("expos.manage.title")}
                  href="/moderation/expos"
                />
              </ListGroup>
            </Section>
            <ListGroup>
              <ModerationRow
                icon="history"
                title={t("moderation.log.title")}
                subtitle={t("moderation.hub.log")}
                href="/moderation/log"
              />
            </ListGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
