import { screen } from "@testing-library/react-native";

import type { Protection } from "@/api/generated";
import { ProtectionNotice } from "@/components/listings/protection-notice";
import { createProtection } from "@/testing/factories/listings";
import { renderWithProviders } from "@/testing/render";

test.each<[Partial<Protection>, string | RegExp]>([
  [{ level: "unprotected" }, /keine Rechtsauskunft/],
  [{ level: "unchecked" }, "Schutzstatus nicht geprüft"],
  [{ level: "proof_required", euAnnex: "B" }, "Geschützt nach Anhang B"],
  [
    { level: "proof_required", euAnnex: "D", isNationallyProtected: true },
    "In Deutschland besonders geschützt",
  ],
  [{ level: "proof_required" }, "Herkunftsnachweis nötig, keine Meldepflicht"],
  [
    { level: "certificate_required", isRegistrationRequired: true },
    "EU-Bescheinigung nötig, Haltung meldepflichtig",
  ],
  [{ level: "trade_prohibited", tradeProhibitionBasis: "eu_1143_2014" }, /invasiv/],
  [{ isDangerous: true }, /Je nach Bundesland/],
])("%j shows %s", async (overrides, expectedText) => {
  renderWithProviders(<ProtectionNotice protection={createProtection(overrides)} />);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
