import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { ClutchDetail, MatingItem } from "@/api/generated";
import { apiMock } from "@/testing/api-mock";
import { createAccount } from "@/testing/factories/account";
import { createAnimal, mockAnimals } from "@/testing/factories/animals";
import { createClutch, createMating } from "@/testing/factories/breeding";
import { pressText } from "@/testing/press";
import { renderApp } from "@/testing/render-app";

beforeEach(() => mockAnimals([]));

async function renderSegmentWithoutPro(matings: MatingItem[], clutches: ClutchDetail[]) {
  apiMock.onGet("/matings").reply(200, { items: matings, nextCursor: null });
  apiMock.onGet(/^\/clutches/).reply(200, { items: clutches, nextCursor: null });
  await renderApp("/animals?segment=breeding");
}

function mockClutch(overrides: Partial<ClutchDetail> = {}) {
  const clutch = createClutch(overrides);
  apiMock.onGet(`/clutches/${clutch.id}`).reply(200, clutch);
  return clutch;
}

test("a user without Pro sees what breeding offers", async () => {
  await renderSegmentWithoutPro([], []);

  expect(await screen.findByText("Schlupffenster mit Erinnerung")).toBeOnTheScreen();
});

test("the account's limits unlock breeding, whatever its tier", async () => {
  const limits = { ...createAccount().limits, hasBreeding: true };
  mockAnimals([createAnimal()]);
  apiMock.onGet("/matings").reply(200, { items: [], nextCursor: null });

  await renderApp("/animals?segment=breeding", { account: createAccount({ limits }) });

  expect(await screen.findByRole("button", { name: "Verpaarung eintragen" })).toBeOnTheScreen();
});

test("clutches stay listed after a downgrade", async () => {
  await renderSegmentWithoutPro([createMating()], [createClutch()]);

  expect(await screen.findByText("Balu × Nala")).toBeOnTheScreen();
});

test("adding a clutch after a downgrade shows the upgrade prompt", async () => {
  await renderSegmentWithoutPro([createMating()], []);

  fireEvent.press(await screen.findByRole("button", { name: "Gelege" }));

  expect(await screen.findByText("Zucht gibt es mit Pro")).toBeOnTheScreen();
});

test("a clutch without a hatch window has no prediction", async () => {
  const clutch = mockClutch({ hatchWindow: null });

  await renderApp(`/clutches/${clutch.id}`);

  expect(await screen.findByText("keine Vorhersage")).toBeOnTheScreen();
});

test("the form of a live-bearer has no egg fields", async () => {
  const mating = createMating({ isLiveBearing: true });
  apiMock.onGet(`/matings/${mating.id}`).reply(200, mating);

  await renderApp(`/clutches/new?matingId=${mating.id}`);

  expect(await screen.findByLabelText("Lebend geboren")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Gelegte Eier")).toBeNull();
});

test("the clutch form leads to the date of its mating", async () => {
  const mating = createMating();
  apiMock.onGet(`/matings/${mating.id}`).reply(200, mating);
  await renderApp(`/clutches/new?matingId=${mating.id}`);

  await pressText("Verpaart am");

  expect(screen).toHavePathname(`/matings/${mating.id}/edit`);
});

test("saving an unchanged clutch sends its stored values", async () => {
  const clutch = mockClutch();
  apiMock.onPut(`/clutches/${clutch.id}`).reply(200, clutch);
  await renderApp(`/clutches/${clutch.id}/edit`);

  fireEvent.press(await screen.findByRole("button", { name: "Speichern" }));

  await waitFor(() => expect(apiMock.history.put).toHaveLength(1));
  expect(JSON.parse(apiMock.history.put[0]?.data as string)).toEqual({
    laidDate: "2026-06-01",
    eggs: 6,
    fertile: 5,
    incubTempC: 31.5,
    note: "",
  });
});

test("a note added after a lost response updates the stored clutch", async () => {
  const clutch = mockClutch();
  apiMock.onGet(`/matings/${clutch.matingId}`).reply(200, clutch.mating);
  apiMock.onPost("/clutches").networkErrorOnce().onPost("/clutches").reply(201, clutch);
  apiMock.onPut(`/clutches/${clutch.id}`).reply(200, clutch);
  await renderApp(`/clutches/new?matingId=${clutch.matingId}`);
  fireEvent.press(await screen.findByRole("button", { name: "Speichern" }));
  await screen.findByText(/Keine Verbindung zum Server/);

  fireEvent.changeText(screen.getByLabelText(/Notiz/), "Zweite Box");
  fireEvent.press(screen.getByRole("button", { name: "Speichern" }));

  await waitFor(() => expect(apiMock.history.put).toHaveLength(1));
  expect(JSON.parse(apiMock.history.put[0]?.data as string)).toMatchObject({ note: "Zweite Box" });
});

async function renderClutchAboveQuota(animalCount = 18) {
  mockAnimals(Array.from({ length: animalCount }, () => createAnimal()));
  const clutch = mockClutch({
    status: "hatched",
    hatchedCount: 4,
    missingProfileCount: 4,
    actions: ["create_profiles"],
  });
  await renderApp(`/clutches/${clutch.id}`);
  return screen.findByText(/^Für die Profile fehlen/);
}

test.each([
  [18, 2],
  [25, 9],
])("with %i of 20 animals, 4 hatchlings lack %i slots", async (animalCount, expectedCount) => {
  const notice = await renderClutchAboveQuota(animalCount);

  expect(notice).toHaveTextContent(`Tarif ${expectedCount} Plätze`, { exact: false });
});

test("creating profiles above the quota shows the upgrade prompt", async () => {
  await renderClutchAboveQuota();

  fireEvent.press(screen.getByText("Schlüpflinge anlegen"));

  expect(await screen.findByText("Tierlimit erreicht")).toBeOnTheScreen();
});

test("profiles above the quota are refused with the reason", async () => {
  const clutch = mockClutch({ status: "hatched", hatchedCount: 4, missingProfileCount: 4 });
  apiMock
    .onPost(`/clutches/${clutch.id}/hatchlings`)
    .reply(409, { code: "animal_limit_reached", message: "" });
  await renderApp(`/sheets/hatchlings?clutchId=${clutch.id}`);

  fireEvent.press(await screen.findByRole("button", { name: "4 Profile anlegen" }));

  expect(
    await screen.findByText("Du hast das Tierlimit deines Tarifs erreicht."),
  ).toBeOnTheScreen();
});

test("a hyphen after the name prefix is not sent", async () => {
  const clutch = mockClutch({ status: "hatched", hatchedCount: 4, missingProfileCount: 4 });
  apiMock.onPost(`/clutches/${clutch.id}/hatchlings`).reply(200, clutch);
  await renderApp(`/sheets/hatchlings?clutchId=${clutch.id}`);
  fireEvent.changeText(await screen.findByLabelText("Namenskürzel"), "KP-");

  await pressText("4 Profile anlegen");

  expect(JSON.parse(apiMock.history.post[0].data).namePrefix).toBe("KP");
});
