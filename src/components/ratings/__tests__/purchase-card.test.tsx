import { screen } from "@testing-library/react-native";

import { PurchaseCard } from "@/components/ratings/purchase-card";
import { createPurchase } from "@/testing/factories/ratings";
import { renderWithProviders } from "@/testing/render";

test("a purchase from a blocked seller offers only the rating", async () => {
  await renderWithProviders(<PurchaseCard purchase={createPurchase({ isSellerVisible: false })} />);

  expect(await screen.findByRole("button")).toHaveAccessibleName("Bewerten");
});

describe("a purchase whose listing was erased with the seller's account", () => {
  beforeEach(async () => {
    const { listing } = createPurchase();
    const purchase = createPurchase({
      listing: { ...listing, title: "", priceCents: null, availability: "deleted" },
      isSellerVisible: false,
      canRate: false,
    });
    renderWithProviders(<PurchaseCard purchase={purchase} />);
    await screen.findByText("Nicht bewertet");
  });

  test("has a placeholder title", () => {
    expect(screen.getByText("Entfernte Anzeige")).toBeOnTheScreen();
  });

  test("shows no price", () => {
    expect(screen.queryByText("Ohne Preis")).toBeNull();
  });
});
