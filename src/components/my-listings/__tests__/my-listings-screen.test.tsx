import { act, fireEvent, screen } from "@testing-library/react-native";

import type { OwnListingsSummary } from "@/api/generated";
import type { Dialogs } from "@/services/dialogs";
import { apiMock } from "@/testing/api-mock";
import { createListingDetail, createOwnerDetails } from "@/testing/factories/listings";
import { renderApp } from "@/testing/render-app";

const LISTING = createListingDetail({
  ownerDetails: createOwnerDetails({ actions: ["edit", "pause", "boost", "copy", "delete"] }),
});

async function renderScreen(summary: Partial<OwnListingsSummary> = {}) {
  apiMock.onGet("/account/listings/summary").reply(200, {
    counts: { active: 1, paused: 0, draft: 0, sold: 0, removed: 0 },
    quotaUsed: 1,
    quotaLimit: 20,
    boostsLeft: 0,
    boostsPerMonth: 0,
    boostsResetAt: "2027-02-01",
    vacation: false,
    ...summary,
  });
  apiMock
    .onGet("/account/listings?status=active")
    .reply(200, { items: [LISTING], nextCursor: null });
  const { services } = await renderApp("/account/listings");
  await screen.findByText(LISTING.title);
  return jest.mocked(services.dialogs);
}

function openMenu(dialogs: jest.Mocked<Dialogs>) {
  fireEvent.press(screen.getByRole("button", { name: /^Weitere Aktionen/ }));
  return dialogs.showMenu.mock.lastCall?.[0].actions ?? [];
}

async function selectMenuAction(dialogs: jest.Mocked<Dialogs>, label: string) {
  const menuAction = openMenu(dialogs).find((action) => action.label === label);
  await act(async () => {
    menuAction?.onSelect();
    await jest.advanceTimersByTimeAsync(10);
  });
}

test("the menu offers the permitted actions that have no button", async () => {
  const dialogs = await renderScreen();

  const labels = openMenu(dialogs).map((action) => action.label);

  expect(labels).toEqual(["Pausieren", "Kopie erstellen", "Löschen"]);
});

test("an unlimited quota shows no limit", async () => {
  await renderScreen({ quotaLimit: null });

  expect(screen.getByText("Ohne Limit")).toBeOnTheScreen();
});

test("used-up boosts disable the button and name the reset date", async () => {
  await renderScreen({ boostsPerMonth: 3 });

  expect(screen.getByRole("button", { name: "Boost ab 1. Februar" })).toBeDisabled();
});

test("boosting without a paid tier shows the upgrade prompt", async () => {
  await renderScreen();

  fireEvent.press(screen.getByRole("button", { name: "Boosten" }));

  expect(await screen.findByText(/Boosts gibt es mit Plus und Pro/)).toBeOnTheScreen();
});

test("a declined confirmation deletes nothing", async () => {
  const dialogs = await renderScreen();
  dialogs.confirm.mockResolvedValue(false);

  await selectMenuAction(dialogs, "Löschen");

  expect(dialogs.confirm).toHaveBeenCalledTimes(1);
  expect(apiMock.history.delete).toEqual([]);
});

test("a retried copy sends the same clientId", async () => {
  apiMock.onPost(`/listings/${LISTING.id}/copy`).networkError();
  const dialogs = await renderScreen();

  await selectMenuAction(dialogs, "Kopie erstellen");
  await selectMenuAction(dialogs, "Kopie erstellen");

  const [firstBody, secondBody] = apiMock.history.post.map((request) => JSON.parse(request.data));
  expect(secondBody.clientId).toBe(firstBody.clientId);
});
