import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TopicRow } from "@/components/account/topic-row";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenIntro } from "@/components/ui/screen-intro";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Section } from "@/components/ui/section";
import { useAccount } from "@/hooks/use-account";

const LOST_TOPICS = [
  { key: "profile", icon: "account-outline" },
  { key: "animals", icon: "turtle" },
  { key: "listings", icon: "tag-multiple-outline" },
  { key: "files", icon: "image-multiple-outline" },
] as const;

const KEPT_TOPICS = [
  { key: "chats", icon: "chat-outline" },
  { key: "ratings", icon: "star-outline" },
  { key: "proofs", icon: "file-certificate-outline" },
  { key: "reports", icon: "flag-outline" },
] as const;

export function DeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const { tier } = useAccount();

  return (
    <Screen>
      <ScreenHeader title={t("privacy.deletion.title")} />
      <ScrollContent>
        <ScreenIntro
          illustration="terrarium"
          title={t("privacy.deletion.intro.title")}
          message={t("privacy.deletion.intro.message")}
        />
        {tier !== "free" && (
          <Notice
            tone="accent"
            icon="white-balance-sunny"
            title={t("privacy.deletion.subscription.title")}
            message={t("privacy.deletion.subscription.message")}
          />
        )}
        <Notice
          icon="tray-arrow-down"
          message={t("privacy.deletion.exportHint")}
          action={{
            label: t("privacy.export.title"),
            onPress: () => router.navigate("/account/export"),
          }}
        />
        <Section caption={t("privacy.deletion.lostCaption")}>
          <ListGroup>
            {LOST_TOPICS.map(({ key, icon }) => (
              <TopicRow
                key={key}
                icon={icon}
                tone="danger"
                title={t(`privacy.deletion.lost.${key}.title`)}
                message={t(`privacy.deletion.lost.${key}.message`)}
              />
            ))}
          </ListGroup>
        </Section>
        <Section caption={t("privacy.deletion.keptCaption")}>
          <ListGroup>
            {KEPT_TOPICS.map(({ key, icon }) => (
              <TopicRow
                key={key}
                icon={icon}
                tone="neutral"
                title={t(`privacy.deletion.kept.${key}.title`)}
                message={t(`privacy.deletion.kept.${key}.message`)}
              />
            ))}
          </ListGroup>
        </Section>
      </ScrollContent>
      <BottomBar>
        <Button
          label={t("privacy.deletion.continue")}
          variant="danger"
          onPress={() => router.navigate("/account/delete/confirm")}
        />
      </BottomBar>
    </Screen>
  );
}
