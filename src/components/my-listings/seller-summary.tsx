import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OwnListingsSummary } from "@/api/generated";
import { Columns } from "@/components/ui/columns";
import { formatShortDayAndMonth } from "@/utils/format-date";

import { AllowanceTile } from "./allowance-tile";
import { VacationSwitch } from "./vacation-switch";

export function SellerSummary({ summary }: { summary: OwnListingsSummary }): ReactElement {
  const { t } = useTranslation();
  const hasBoosts = summary.boostsPerMonth > 0;

  return (
    <>
      <Columns>
        <AllowanceTile
          label={t("myListings.quota.label")}
          count={summary.quotaUsed}
          limit={summary.quotaLimit}
          hint={t(
            summary.quotaLimit === null ? "myListings.quota.unlimited" : "myListings.quota.hint",
          )}
        />
        <AllowanceTile
          label={t("myListings.boosts.label")}
          count={summary.boostsLeft}
          limit={hasBoosts ? summary.boostsPerMonth : null}
          hint={
            hasBoosts
              ? t("myListings.boosts.reset", {
                  date: formatShortDayAndMonth(summary.boostsResetAt),
                })
              : t("myListings.boosts.paidOnly")
          }
        />
      </Columns>
      <VacationSwitch isEnabled={summary.vacation} />
    </>
  );
}
