import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { ListingDetail } from "@/api/generated";
import { apiMock } from "@/testing/api-mock";
import { createAccount } from "@/testing/factories/account";
import {
  createListingDetail,
  createOwnerDetails,
  createProtection,
} from "@/testing/factories/listings";
import { pressButton, pressText } from "@/testing/press";
import { renderApp } from "@/testing/render-app";

const DRAFT = createListingDetail({
  status: "draft",
  isOwn: true,
  ownerDetails: createOwnerDetails(),
});
const LISTING_URL = `/listings/${DRAFT.id}`;
const PUBLISH_URL = `${LISTING_URL}/publish`;

function getRequestBodies(method: "post" | "patch" | "put", url: string) {
  const requests = apiMock.history[method].filter((request) => request.url === url);
  return requests.map((request) => JSON.parse(request.data ?? "null"));
}

function mockListingRoutes(listing: ListingDetail = DRAFT) {
  apiMock.onPost("/listings").reply(201, listing);
  apiMock.onGet(LISTING_URL).reply(200, listing);
  apiMock.onPatch(LISTING_URL).reply(200, listing);
  apiMock.onPost(PUBLISH_URL).reply(200, { ...listing, status: "active" });
}

async function renderEditor(listing = DRAFT) {
  mockListingRoutes(listing);
  const { services } = await renderApp(`${LISTING_URL}/edit`);
  await screen.findByLabelText("Titel");
  return jest.mocked(services.dialogs);
}

async function renderFilledAccessoryForm() {
  mockListingRoutes();
  await renderApp("/listings/new");
  fireEvent.press(await screen.findByRole("radio", { name: "Zubehör" }));
  fireEvent.changeText(screen.getByLabelText("Titel"), "Glasterrarium");
  fireEvent.changeText(screen.getByLabelText("Preis"), "80");
  fireEvent.press(screen.getByRole("radio", { name: "Terrarien" }));
  await screen.findByRole("radio", { name: "Terrarien", checked: true });
}

test("a new listing starts with the profile's postcode", async () => {
  await renderApp("/listings/new", { account: createAccount({ postcode: "01067" }) });

  expect(await screen.findByLabelText("Postleitzahl")).toHaveDisplayValue("01067");
});

test("a seller without animals is offered no profile", async () => {
  await renderEditor();

  expect(screen.queryByText("Profil verknüpfen")).toBeNull();
});

test("a full quota is named before anything is typed", async () => {
  apiMock.onGet("/account/listings/summary").reply(200, { quotaUsed: 20, quotaLimit: 20 });

  await renderApp("/listings/new");

  expect(await screen.findByText("Anzeigenlimit erreicht")).toBeOnTheScreen();
});

test("a double tap creates one listing", async () => {
  await renderFilledAccessoryForm();

  const button = screen.getByRole("button", { name: "Veröffentlichen" });
  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText("Deine Anzeige ist online");
  expect(getRequestBodies("post", "/listings")).toHaveLength(1);
});

describe("after a lost create response", () => {
  beforeEach(async () => {
    apiMock.onPost("/listings").networkErrorOnce();
    await renderFilledAccessoryForm();
    await pressButton("Veröffentlichen");
    await screen.findByText(/^Keine Verbindung zum Server\. /);
    fireEvent.changeText(screen.getByLabelText("Preis"), "70");
    await pressButton("Veröffentlichen");
    await screen.findByText("Deine Anzeige ist online");
  });

  test("the retry sends the same clientId", () => {
    const [firstBody, secondBody] = getRequestBodies("post", "/listings");
    expect(secondBody.clientId).toBe(firstBody.clientId);
  });

  test("the retry saves what was changed in between", () => {
    expect(getRequestBodies("patch", LISTING_URL)).toMatchObject([{ priceCents: 7000 }]);
  });
});

test("a retry after a failed publish reuses the draft", async () => {
  apiMock.onPost(PUBLISH_URL).replyOnce(500, { code: "internal_error" });
  await renderFilledAccessoryForm();
  await pressButton("Veröffentlichen");
  await screen.findByText(/etwas schiefgegangen/);

  await pressButton("Veröffentlichen");

  await screen.findByText("Deine Anzeige ist online");
  expect(getRequestBodies("post", "/listings")).toHaveLength(1);
});

test("a draft with an ambiguous price is not saved", async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText("Preis"), "1,250");

  await pressButton("Entwurf sichern");

  expect(await screen.findByText(/^Gib einen Preis/)).toBeOnTheScreen();
  expect(getRequestBodies("patch", LISTING_URL)).toEqual([]);
});

test("declining the age confirmation keeps the draft unpublished", async () => {
  apiMock.onPost(PUBLISH_URL).replyOnce(409, { code: "adult_confirmation_required" });
  const dialogs = await renderEditor();
  dialogs.confirm.mockResolvedValue(false);

  await pressButton("Veröffentlichen");

  await screen.findByText("Als Entwurf gesichert");
  expect(apiMock.history.post.map((request) => request.url)).toEqual([PUBLISH_URL]);
});

test("accepting the vacation offer ends the vacation and publishes", async () => {
  apiMock.onPost(PUBLISH_URL).replyOnce(409, { code: "vacation_active" });
  apiMock.onPut("/account/vacation").reply(200, createAccount());
  await renderEditor();

  await pressButton("Veröffentlichen");

  await screen.findByText("Deine Anzeige ist online");
  expect(getRequestBodies("put", "/account/vacation")).toEqual([{ enabled: false }]);
});

test("an Annex A species shows the certificate field", async () => {
  const protection = createProtection({
    level: "certificate_required",
    isCertificateRequired: true,
  });
  apiMock.onGet(/\/protection/).reply(200, protection);

  await renderEditor();

  expect(await screen.findByLabelText("Nummer der EU-Bescheinigung")).toBeOnTheScreen();
});

test("a typed Annex A subspecies shows the certificate field before saving", async () => {
  const protection = createProtection({ isCertificateRequired: true });
  apiMock.onGet(/protection\?subspecies=occidentalis$/).reply(200, protection);
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText("Unterart"), "occidentalis ");

  expect(await screen.findByLabelText("Nummer der EU-Bescheinigung")).toBeOnTheScreen();
});

test("another species does not inherit the protection notice", async () => {
  const species = { ...DRAFT.species, id: "boa", germanName: "Kaiserboa" };
  apiMock.onGet(/python-regius\/protection/).reply(200, createProtection());
  apiMock.onGet(/boa\/protection/).reply(() => new Promise(() => {}));
  apiMock.onGet(/^\/species\?/).reply(200, { items: [species], nextCursor: null });
  await renderEditor();
  await screen.findByText("Keine Nachweispflicht bekannt");

  await pressButton("Art, Königspython");
  fireEvent.press(await screen.findByText("Kaiserboa"));
  await screen.findByRole("button", { name: "Art, Kaiserboa" });

  expect(screen.queryByText("Keine Nachweispflicht bekannt")).toBeNull();
});

test("a trade prohibition shows under the species", async () => {
  const code = "species_trade_prohibited";
  apiMock.onPost(PUBLISH_URL).replyOnce(422, { code, fields: { speciesId: code } });
  await renderEditor();

  await pressButton("Veröffentlichen");

  expect(await screen.findByText("Diese Art darf nicht gehandelt werden.")).toBeOnTheScreen();
  expect(screen.getByText("Bitte prüf die markierten Felder.")).toBeOnTheScreen();
});

test("saving a paused listing does not publish it", async () => {
  await renderEditor({ ...DRAFT, status: "paused" });

  await pressButton("Speichern");

  await waitFor(() => expect(screen.queryByLabelText("Titel")).toBeNull());
  expect(apiMock.history.post).toEqual([]);
});

test("another user's listing cannot be edited", async () => {
  mockListingRoutes(createListingDetail());

  await renderApp(`${LISTING_URL}/edit`);

  expect(await screen.findByText("Nicht bearbeitbar")).toBeOnTheScreen();
});

test("a copy that finishes after its screen was closed opens no editor", async () => {
  const copy = { ...DRAFT, id: "copy-1" };
  mockListingRoutes();
  apiMock.onPost(`${LISTING_URL}/copy`).withDelayInMs(1_000).reply(201, copy);
  await renderApp(`${LISTING_URL}/published`);
  await pressText("Kopie erstellen");

  await pressButton("Schließen");
  await screen.findByText("Kopie als Entwurf angelegt", {}, { timeout: 2_000 });

  expect(screen).toHavePathname("/");
});
