import { fireEvent, screen } from "@testing-library/react-native";

import { client } from "@/api/generated/client.gen";
import { Button } from "@/components/ui/button";
import type { QrCameraProps, QrScanner } from "@/services/qr-scanner";
import { createTestServices } from "@/testing/create-test-services";
import { renderApp } from "@/testing/render-app";

const API_URL = "https://sonnenplatz.example";

function renderScanner(overrides: Partial<QrScanner>) {
  return renderApp("/scan", {
    services: { qrScanner: { ...createTestServices().qrScanner, ...overrides } },
  });
}

async function scanFrames(...texts: string[]) {
  function FakeCamera({ onScan }: QrCameraProps) {
    return <Button label="Scan" onPress={() => texts.forEach((text) => onScan(text))} />;
  }
  await renderScanner({ Camera: FakeCamera });
  const button = await screen.findByRole("button", { name: "Scan" });
  client.setConfig({ baseURL: API_URL });
  fireEvent.press(button);
}

afterEach(() => client.setConfig({ baseURL: "" }));

test("a foreign code is explained", async () => {
  await scanFrames("https://other.example/share/pedigree/abc");

  expect(await screen.findByText("Kein Code von Sonnenplatz")).toBeOnTheScreen();
});

test("a code in several frames opens its target once", async () => {
  const link = `${API_URL}/share/pedigree/abc`;
  await scanFrames(link, link);
  await screen.findByText("Dieser Link ist nicht gültig");

  fireEvent.press(screen.getAllByRole("button", { name: "Zurück" })[0]);

  expect(await screen.findByRole("heading", { name: "QR-Code scannen" })).toBeOnTheScreen();
});

test("a denied camera offers the gallery", async () => {
  await renderScanner({ requestPermission: async () => false });

  await screen.findByText("Kein Zugriff auf die Kamera");

  expect(screen.getByRole("button", { name: "Aus Galerie wählen" })).toBeEnabled();
});
