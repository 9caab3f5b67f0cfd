import { screen } from "@testing-library/react-native";

import { PurchaseCard } from "@/components/ratings/purchase-card";
import { createPurchase } from "@/testing/factories/ratings";
import { renderWithProviders } from "@/testing/render";

test("a purchase from a blocked seller offers only the rating", async () => {
  await renderWithProviders(<PurchaseCard purchase={createPurchase({ isSellerVisible: false })} />);

  expect(await screen.findByRole("button")).toHaveAccessibleName("Bewerten");
});
