import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { ExportDetail } from "@/api/generated";
import { messageWrite } from "@/hooks/chat/message-write";
import { startAccountCleanup } from "@/state/account-cleanup";
import { readDraft, writeDraft } from "@/state/message-drafts";
import { enqueueWrite } from "@/state/outbox";
import { deletedUserId$, session$ } from "@/state/session";
import { storage } from "@/state/storage";
import { apiMock } from "@/testing/api-mock";
import { createAccount } from "@/testing/factories/account";
import { renderApp, runAndSettle } from "@/testing/render-app";

describe("export", () => {
  const readyExport: ExportDetail = {
    status: "ready",
    createdAt: "2027-01-08T10:00:00Z",
    fileName: "sonnenplatz-2027-01-08.zip",
    sizeBytes: 12_340_000,
    expiresAt: "2027-01-15T10:01:00Z",
    canRenew: false,
    renewableAt: "2027-01-09T10:00:00Z",
  };
  const pendingExport = { ...readyExport, status: "pending", sizeBytes: null, expiresAt: null };

  test("a pending export shows its size once it is ready", async () => {
    apiMock.onGet("/account/export").reply(200, { latestExport: pendingExport });
    await renderApp("/account/export");
    await screen.findByText("Dein Archiv entsteht");

    apiMock.onGet("/account/export").reply(200, { latestExport: readyExport });
    await act(() => jest.advanceTimersByTimeAsync(3_000));

    expect(await screen.findByText("12,3 MB")).toBeOnTheScreen();
  });

  test("a download shows its progress", async () => {
    apiMock.onGet("/account/export").reply(200, { latestExport: readyExport });
    const { services } = await renderApp("/account/export");
    jest.mocked(services.sharing.shareFile).mockImplementation(({ onProgress }) => {
      onProgress?.(6_170_000);
      return new Promise(() => {});
    });

    const button = await screen.findByRole("button", { name: "Archiv herunterladen" });
    await runAndSettle(() => fireEvent.press(button));

    expect(await screen.findByRole("progressbar", { name: "Download" })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  test("a failed export can be requested again", async () => {
    const failedExport = { ...pendingExport, status: "failed", canRenew: true };
    apiMock.onGet("/account/export").reply(200, { latestExport: failedExport });
    apiMock.onPost("/account/export").reply(202, { latestExport: pendingExport });
    await renderApp("/account/export");

    fireEvent.press(await screen.findByRole("button", { name: "Archiv anfordern" }));

    expect(await screen.findByText("Dein Archiv entsteht")).toBeOnTheScreen();
  });
});

describe("deletion", () => {
  const account = createAccount();
  let stopCleanup: () => void;

  afterEach(() => {
    stopCleanup();
    deletedUserId$.set(null);
  });

  async function submitDeletion() {
    const { services } = await renderApp("/account/delete/confirm", { account });
    stopCleanup = startAccountCleanup(services);
    writeDraft(account.id, "thread", "Hallo");
    writeDraft("other-user", "thread", "Moin");
    act(() => {
      enqueueWrite(messageWrite, {
        threadKey: "thread",
        conversationId: null,
        listingId: "listing",
        listingTitle: "Königspython",
        text: "",
        imageFileName: "unsent.jpg",
      });
    });
    fireEvent.changeText(await screen.findByLabelText("Aktuelles Passwort"), "terrarium");
    fireEvent.press(screen.getByRole("button", { name: "Konto endgültig löschen" }));
    return services;
  }

  const waitForSignOut = () => waitFor(() => expect(session$.userId.peek()).toBeNull());
  const listAccountKeys = () => storage.getAllKeys().filter((key) => key.includes(account.id));

  test("the account's outbox and drafts are deleted", async () => {
    apiMock.onDelete("/account").reply(204);

    await submitDeletion();
    await waitForSignOut();

    expect(listAccountKeys()).toEqual([]);
  });

  test("the files of unsent messages are deleted", async () => {
    apiMock.onDelete("/account").reply(204);

    const { outboxFiles } = await submitDeletion();
    await waitForSignOut();

    expect(outboxFiles.deleteFile).toHaveBeenCalledWith("unsent.jpg");
  });

  test("another user's draft stays", async () => {
    apiMock.onDelete("/account").reply(204);

    await submitDeletion();
    await waitForSignOut();

    expect(readDraft("other-user", "thread")).toBe("Moin");
  });

  test("an account that was already deleted elsewhere is cleaned up too", async () => {
    apiMock.onDelete("/account").reply(401, { code: "unauthorized" });
    apiMock.onPost("/auth/refresh").reply(401, { code: "account_deleted" });

    await submitDeletion();
    await waitForSignOut();

    expect(listAccountKeys()).toEqual([]);
  });

  test("a wrong password keeps the account's data", async () => {
    const error = { code: "incorrect_password", fields: { password: "incorrect_password" } };
    apiMock.onDelete("/account").reply(422, error);

    await submitDeletion();
    await screen.findByText(/Passwort stimmt nicht/);

    expect(readDraft(account.id, "thread")).toBe("Hallo");
  });
});
