import { fireEvent, screen } from "@testing-library/react-native";

import { apiMock } from "@/testing/api-mock";
import { renderApp } from "@/testing/render-app";

beforeEach(() => renderApp("/sheets/report?targetType=listing&targetId=listing-1"));

async function submitReport() {
  fireEvent.press(await screen.findByRole("radio", { name: "Verstoß gegen den Tierschutz" }));
  fireEvent.changeText(screen.getByLabelText("Details (optional)"), "Das Becken ist zu klein.");
  fireEvent.press(screen.getByRole("button", { name: "Meldung senden" }));
}

test("a sent report shows its receipt", async () => {
  apiMock.onPost("/reports").reply(201, { id: "report-1", reference: "4F2A91C0" });

  await submitReport();

  expect(await screen.findByText("4F2A91C0")).toBeOnTheScreen();
});

test("the request names the target and the reason", async () => {
  apiMock.onPost("/reports").reply(201, { id: "report-1", reference: "4F2A91C0" });

  await submitReport();

  await screen.findByText("4F2A91C0");
  expect(JSON.parse(apiMock.history.post[0].data)).toMatchObject({
    targetType: "listing",
    targetId: "listing-1",
    reason: "animal_welfare",
  });
});

test("a failed report keeps the typed details", async () => {
  apiMock.onPost("/reports").networkError();

  await submitReport();

  await screen.findByText(/Keine Verbindung zum Server/);
  expect(screen.getByDisplayValue("Das Becken ist zu klein.")).toBeOnTheScreen();
});
