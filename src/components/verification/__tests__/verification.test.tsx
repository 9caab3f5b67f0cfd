import { fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { apiMock } from "@/testing/api-mock";
import { createAccount, createUserSummary } from "@/testing/factories/account";
import { renderApp, runAndSettle } from "@/testing/render-app";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("@/hooks/media/crop-photo", () => ({
  convertToJpeg: async () => ({ uri: "file:///converted.jpg", mimeType: "image/jpeg" }),
}));

function mockOverview(latestRequest = null) {
  apiMock
    .onGet("/account/verification")
    .reply(200, { latestRequest, maxDocumentCount: 2, maxPdfPageCount: 15 });
}

async function pickFiles(names, mimeType = "application/pdf") {
  mockOverview();
  const { services } = await renderApp("/account/verification/new", {
    services: { createUploadPart: jest.fn().mockResolvedValue("content") },
  });
  getDocumentAsync.mockResolvedValue({
    assets: names.map((name) => ({ uri: `file:///${name}`, name, mimeType })),
  });
  fireEvent.press(await screen.findByRole("button", { name: "Datei wählen" }));
  await screen.findByText(names[0]);
  return services;
}

test("a HEIC file is uploaded as a JPEG", async () => {
  const { createUploadPart } = await pickFiles(["IMG_0412.HEIC"], "image/heic");

  expect(createUploadPart).toHaveBeenCalledWith(
    expect.objectContaining({ uri: "file:///converted.jpg", mimeType: "image/jpeg" }),
  );
});

test("files above the server's limit are omitted", async () => {
  await pickFiles(["a.pdf", "b.pdf", "c.pdf"]);

  expect(screen.getAllByText(/\.pdf$/)).toHaveLength(2);
});

test("a failed upload can be retried", async () => {
  apiMock.onPost("/media").networkErrorOnce().onPost("/media").reply(201, { id: "media-1" });
  await pickFiles(["a.pdf"]);

  fireEvent.press(await screen.findByRole("button", { name: "Wiederholen" }));

  expect(await screen.findByText("Hochgeladen")).toBeOnTheScreen();
});

describe("a rejection", () => {
  beforeEach(async () => {
    mockOverview({
      status: "rejected",
      note: "Das Foto ist unscharf.",
      evidenceKinds: ["permit"],
      createdAt: "2027-01-04T10:00:00Z",
    });
    await renderApp("/account/verification");
  });

  test("shows the moderator's note", async () => {
    expect(await screen.findByText("Das Foto ist unscharf.")).toBeOnTheScreen();
  });

  test("offers a new application", async () => {
    expect(await screen.findByRole("button", { name: "Erneut beantragen" })).toBeOnTheScreen();
  });
});

test("a decision leads to the next application", async () => {
  const [first, second] = ["Sabine", "Tobias"].map((displayName) => ({
    id: displayName,
    status: "pending",
    user: { ...createUserSummary({ displayName }), sellerType: "private" },
    evidenceKinds: ["permit"],
    pageIds: [],
    createdAt: "2027-01-04T10:00:00Z",
  }));
  const path = "/moderation/verifications";
  apiMock.onGet(`${path}?status=pending`).reply(200, { items: [first, second], nextCursor: null });
  apiMock.onGet(`${path}/Sabine`).replyOnce(200, first);
  apiMock.onAny(/Sabine/).reply(200, { ...first, status: "approved" });
  apiMock.onGet(`${path}/Tobias`).reply(200, second);
  await renderApp(`${path}/Sabine`, { account: createAccount({ role: "moderator" }) });

  for (const name of ["Annehmen", "Siegel vergeben", "Nächster Antrag"]) {
    const button = await screen.findByRole("button", { name });
    await runAndSettle(() => fireEvent.press(button));
  }

  expect(await screen.findByText("Tobias")).toBeOnTheScreen();
});
