import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/errors";
import type { ListingDetail } from "@/api/generated";
import { ListingRow } from "@/components/listings/listing-row";
import { Button } from "@/components/ui/button";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListGroup } from "@/components/ui/list-group";
import { Notice } from "@/components/ui/notice";
import { PagedList } from "@/components/ui/paged-list";
import { Panel } from "@/components/ui/panel";
import { RadioRow } from "@/components/ui/radio-row";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { UserAvatar } from "@/components/users/user-avatar";
import { useSaleForm } from "@/hooks/sales/use-sale-form";
import { formatRelativeTime } from "@/utils/format-date";

const AVATAR_SIZE = 40;

type SaleFormProps = { listing: ListingDetail; initialBuyerId?: string };

export function SaleForm({ listing, initialBuyerId }: SaleFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useSaleForm(listing.id, initialBuyerId);
  const elsewhereOption = (
    <Section footnote={t("sales.footnote")}>
      <ListGroup>
        <RadioRow
          leading={<IconDisc icon="storefront-outline" tone="neutral" size={AVATAR_SIZE} />}
          title={t("sales.elsewhere.title")}
          subtitle={t("sales.elsewhere.subtitle")}
          isSelected={form.buyerId === null}
          onPress={() => form.setBuyerId(null)}
        />
      </ListGroup>
    </Section>
  );

  return (
    <Sheet
      title={t("sales.title")}
      isScrollable={false}
      footer={
        <>
          {form.error && <Notice tone="danger" message={getErrorMessage(form.error)} />}
          <Button
            label={t("sales.submit")}
            disabled={form.buyerId === undefined}
            isLoading={form.isSubmitting}
            onPress={form.submitSale}
          />
        </>
      }
    >
      <PagedList
        query={form.candidatesQuery}
        isGrouped
        getItemKey={({ buyer }) => buyer.id}
        header={
          <>
            <Panel isPadded={false}>
              <ListingRow listing={listing} photoId={listing.photoIds[0]} />
            </Panel>
            <Section caption={t("sales.buyer")} />
          </>
        }
        renderItem={({ buyer, lastMessageAt }) => (
          <RadioRow
            leading={<UserAvatar user={buyer} size={AVATAR_SIZE} />}
            title={buyer.displayName}
            titleLineCount={2}
            subtitle={t("sales.lastMessage", { time: formatRelativeTime(lastMessageAt) })}
            isSelected={buyer.id === form.buyerId}
            onPress={() => form.setBuyerId(buyer.id)}
          />
        )}
        emptyState={
          <Section>
            <Notice tone="neutral" icon="chat-outline" message={t("sales.noChats")} />
            {elsewhereOption}
          </Section>
        }
        skeleton={<SkeletonList rowCount={2} />}
        footer={!form.hasNoCandidates && elsewhereOption}
      />
    </Sheet>
  );
}
