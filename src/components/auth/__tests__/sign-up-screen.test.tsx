import { fireEvent, screen } from "@testing-library/react-native";

import { apiMock } from "@/testing/api-mock";
import { createAccount } from "@/testing/factories/account";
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

test("switching to sign-in keeps the typed address", async () => {
  await renderApp("/sign-up", { account: null });
  const emailInput = await screen.findByLabelText("E-Mail-Adresse");
  await runAndSettle(() => fireEvent.changeText(emailInput, "lena+zucht@example.com"));

  fireEvent.press(screen.getByRole("button", { name: "Ich habe schon ein Konto" }));

  await screen.findByText("Willkommen zurück");
  expect(screen.getByLabelText("E-Mail-Adresse")).toHaveDisplayValue("lena+zucht@example.com");
});

test("a new account is told where its confirmation link went", async () => {
  await submitCredentials();
  const user = createAccount();
  apiMock.onPost("/auth/register").reply(201, { user, accessToken: "a", refreshToken: "r" });

  await submitProfile({ hasConsent: true });

  expect(await screen.findByText(/Bestätigungslink an lena@example.com/)).toBeOnTheScreen();
});
