import { fireEvent, screen } from "@testing-library/react-native";

import type { Purchase } from "@/api/generated";
import { apiMock } from "@/testing/api-mock";
import { createPurchase } from "@/testing/factories/ratings";
import { renderApp } from "@/testing/render-app";

async function renderSheet(overrides: Partial<Purchase> = {}) {
  apiMock.onGet("/account/purchases/listing-1").reply(200, createPurchase(overrides));
  await renderApp("/sheets/rate-purchase?listingId=listing-1");
}

test("a rating needs stars", async () => {
  await renderSheet();

  fireEvent.press(await screen.findByRole("button", { name: "Bewertung abgeben" }));

  expect(await screen.findByText("Vergib mindestens einen Stern.")).toBeOnTheScreen();
});

test("a failed request keeps the text", async () => {
  apiMock.onPost("/listings/listing-1/rating").reply(500, { code: "internal_error" });
  await renderSheet();
  fireEvent.press(await screen.findByRole("radio", { name: "5 Sterne" }));
  fireEvent.changeText(screen.getByLabelText(/Deine Erfahrung/), "Gerne wieder");

  fireEvent.press(screen.getByRole("button", { name: "Bewertung abgeben" }));

  expect(await screen.findByText(/schiefgegangen/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Gerne wieder")).toBeOnTheScreen();
});

test("an expired purchase explains why it has no form", async () => {
  await renderSheet({ canRate: false });

  expect(await screen.findByText(/nicht mehr bewerten/)).toBeOnTheScreen();
});
