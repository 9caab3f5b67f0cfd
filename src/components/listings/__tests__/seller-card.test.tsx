import { screen } from "@testing-library/react-native";

import { SellerCard } from "@/components/listings/seller-card";
import { createUserSummary } from "@/testing/factories/account";
import { renderWithProviders } from "@/testing/render";

test("a rated seller shows the average and the count", async () => {
  renderWithProviders(
    <SellerCard seller={createUserSummary({ ratingAvg: 4.92, ratingCount: 38 })} />,
  );

  expect(await screen.findByText("4,9 (38) · dabei seit 2024")).toBeOnTheScreen();
});

test("a seller without ratings is new", async () => {
  renderWithProviders(<SellerCard seller={createUserSummary()} />);

  expect(await screen.findByText("Neu · dabei seit 2024")).toBeOnTheScreen();
});

test("a deleted seller is anonymous", async () => {
  renderWithProviders(<SellerCard seller={createUserSummary({ isDeleted: true })} />);

  expect(await screen.findByText("Gelöschtes Konto")).toBeOnTheScreen();
  expect(screen.queryByText(/Rheinland Regius|dabei seit/)).toBeNull();
});
