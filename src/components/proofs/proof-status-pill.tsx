import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Pill } from "@/components/ui/pill";

export function ProofStatusPill({ isRevoked }: { isRevoked: boolean }): ReactElement {
  const { t } = useTranslation();
  if (isRevoked) return <Pill tone="danger" icon="close-circle" label={t("proofs.revoked")} />;

  return <Pill tone="success" icon="check-circle" label={t("proofs.valid")} />;
}
