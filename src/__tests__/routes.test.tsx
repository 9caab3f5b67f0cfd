import { readdirSync } from "node:fs";

import { act } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { husbandryRequest } from "@/hooks/animals/husbandry-request";
import { showUpgradePrompt } from "@/hooks/billing/upgrade-prompt";
import { channelPickerRequest } from "@/hooks/event-moderation/channel-picker";
import { cropRequest, openPhotoViewer } from "@/hooks/media/photo-requests";
import { portionRequest, recordEditRequest } from "@/hooks/records/record-requests";
import { NativeTabNavigator } from "@/services/native/native-tab-navigator";
import { openAnimalPicker } from "@/state/animal-picker";
import { openSpeciesPicker } from "@/state/species-picker";
import { createExample, EXAMPLE_ID, mockExampleResponses } from "@/testing/api-examples";
import { apiMock } from "@/testing/api-mock";
import { createAccount } from "@/testing/factories/account";
import { createAnimal } from "@/testing/factories/animals";
import { createListingDetail, createOwnerDetails } from "@/testing/factories/listings";
import {
  findInaccessiblePressables,
  findTextOutsideText,
  fireLayoutEvents,
} from "@/testing/native-tree";
import { renderApp } from "@/testing/render-app";
import { setWindowDimensions } from "@/testing/window";
import { scheduleAnimal } from "@/utils/feeding-schedule";

/** One preset covers the regular layouts, and the other those for large font scales. */
const WINDOW = { width: 390, height: 844, fontScale: Platform.OS === "ios" ? 1 : 2 };

const MODERATOR = createAccount({ role: "moderator", tier: "pro" });

/** Every route gets all of these, and reads the ones it needs. */
const SEARCH_PARAMS = new URLSearchParams({
  animalId: EXAMPLE_ID,
  listingId: EXAMPLE_ID,
  clutchId: EXAMPLE_ID,
  entryId: EXAMPLE_ID,
  matingId: EXAMPLE_ID,
  reportId: EXAMPLE_ID,
  requestId: EXAMPLE_ID,
  targetId: EXAMPLE_ID,
  targetType: "listing",
  action: "revoke_proof",
  decision: "reject",
  kind: "weight",
  role: "father",
});

/** These routes take their input from `createRouteRequest`, so a link cannot open them. */
const OPENERS_BY_PATHNAME: Record<string, () => unknown> = {
  "/crop-photo": () =>
    cropRequest.open({
      photos: [{ uri: "file:///photo.jpg", width: 400, height: 300 }],
      aspect: "optional",
      onPhotoCropped: jest.fn(),
    }),
  "/half-sheets/husbandry": () =>
    husbandryRequest.open({ field: "enclosure", animals: [createAnimal()] }),
  "/half-sheets/upgrade": () => showUpgradePrompt("listings"),
  "/photo-viewer": () => openPhotoViewer({ mediaIds: [EXAMPLE_ID] }),
  "/sheets/animal-picker": () => openAnimalPicker({ title: "Tier" }),
  "/sheets/channel-picker": () => channelPickerRequest.open(),
  "/sheets/edit-record": () =>
    recordEditRequest.open({
      animal: scheduleAnimal({ ...createAnimal(), isReadOnly: false }, [], "2026-06-01"),
      record: createExample("RecordEntry"),
      history: [],
    }),
  "/half-sheets/portion": () =>
    portionRequest.open({ subtitle: "Nala", portion: null, suggestions: ["Maus"] }),
  "/sheets/species-picker": () => openSpeciesPicker(),
};

/** These routes are locked with the example responses. */
const MOCKS_BY_PATHNAME: Record<string, () => void> = {
  "/sheets/sell-listing": () => {
    const ownerDetails = createOwnerDetails({ actions: ["sell"] });
    apiMock.onGet(`/listings/${EXAMPLE_ID}`).reply(200, createListingDetail({ ownerDetails }));
  },
};

const REDIRECTS: Record<string, string> = {
  "/share/notification": "/notifications",
  [`/share/listing/${EXAMPLE_ID}`]: `/listings/${EXAMPLE_ID}`,
};

const routeFiles = readdirSync("src/app", { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".tsx") && !/_layout|\+not-found/.test(file))
  .sort();

function getPathname(routeFile: string): string {
  const path = routeFile.replace(/\(.+?\)\//g, "").replace(/\[.+?\]/g, EXAMPLE_ID);
  return `/${path.replace(/(\/?index)?\.tsx$/, "")}`;
}

/** A response can mount a component that sends the next request, which needs another `act`. */
async function settleRequests() {
  for (let depth = 0; depth < 4; depth++) await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => setWindowDimensions(WINDOW));

test.each(routeFiles)("%s renders its content as a valid native tree", async (routeFile) => {
  const pathname = getPathname(routeFile);
  const openRoute = OPENERS_BY_PATHNAME[pathname];
  apiMock.onGet("/account").reply(200, MODERATOR);
  MOCKS_BY_PATHNAME[pathname]?.();
  mockExampleResponses();

  await renderApp(openRoute ? "/" : `${pathname}?${SEARCH_PARAMS}`, {
    account: routeFile.startsWith("(signed-out)") ? null : MODERATOR,
    services: routeFile.includes("(tabs)") ? { TabNavigator: NativeTabNavigator } : {},
  });
  await settleRequests();
  act(() => void openRoute?.());
  await settleRequests();
  fireLayoutEvents();
  await settleRequests();

  expect(screen).toHavePathname(REDIRECTS[pathname] ?? pathname);
  expect(screen.queryAllByLabelText("Wird geladen").length).toBe(0);
  expect(screen.queryByText(/^(Erneut versuchen|Zur vorigen Seite)$/)).not.toBeOnTheScreen();
  expect(findTextOutsideText()).toEqual([]);
  expect(findInaccessiblePressables()).toEqual([]);
});

test("an unknown route shows the not-found state", async () => {
  await renderApp("/unknown");

  expect(await screen.findByText("Nicht gefunden")).toBeOnTheScreen();
});
