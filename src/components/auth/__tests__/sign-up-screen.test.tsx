import { fireEvent, screen } from "@testing-library/react-native";

import { apiMock } from "@/testing/api-mock";
import { renderApp, runAndSettle } from "@/testing/render-app";

async function submitCredentials(password = "terrarium-2027") {
  await renderApp("/sign-up", { account: null });
  fireEvent.changeText(await screen.findByLabelText("E-Mail-Adresse"), "lena@example.com");
  fireEvent.changeText(await screen.findByLabelText("Passwort"), password);
  fireEvent.press(await screen.findByRole("button", { name: "Weiter" }));
}

async function submitProfile({ hasConsent }) {
  fireEvent.changeText(await screen.findByLabelText("Anzeigename"), "Lena");
  fireEvent.changeText(await screen.findByLabelText("Postleitzahl"), "01067");
  if (hasConsent) fireEvent.press(await screen.findByRole("checkbox"));
  const button = await screen.findByRole("button", { name: "Konto erstellen" });
  await runAndSettle(() => fireEvent.press(button));
}

test("a short password is explained in the first step", async () => {
  await submitCredentials("kurz");

  expect(await screen.findByText("Gib mindestens 8 Zeichen ein.")).toBeOnTheScreen();
});

test("sign-up needs the consent", async () => {
  await submitCredentials();
  await submitProfile({ hasConsent: false });

  expect(await screen.findByText("Bitte bestätige das, um fortzufahren.")).toBeOnTheScreen();
});

test("a taken address leads back to the first step", async () => {
  apiMock
    .onPost("/auth/register")
    .reply(409, { code: "email_taken", fields: { email: "email_taken" } });

  await submitCredentials();
  await submitProfile({ hasConsent: true });

  expect(await screen.findByText(/gibt es schon ein Konto/)).toBeOnTheScreen();
  expect(screen.getByText("Schritt 1 von 2")).toBeOnTheScreen();
});
