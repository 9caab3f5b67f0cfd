import { fireEvent, screen } from "@testing-library/react-native";

import { Photo } from "@/components/media/photo";
import { photoViewerRequest } from "@/hooks/media/photo-requests";
import { apiMock } from "@/testing/api-mock";
import { createUserSummary } from "@/testing/factories/account";
import { createPhotoEvent } from "@/testing/factories/community";
import { renderApp } from "@/testing/render-app";

const ENTRIES = ["Sabine", "Tobias"].map((displayName, index) => ({
  id: `entry-${index}`,
  eventId: "event-1",
  user: createUserSummary({ id: displayName, displayName }),
  photoId: `photo-${index}`,
  winner: false,
}));

async function renderEvent(overrides = {}) {
  const event = createPhotoEvent({ entryCount: ENTRIES.length, ...overrides });
  apiMock.onGet("/photo-events/event-1").reply(200, event);
  apiMock.onGet("/photo-events/event-1/entries").reply(200, { items: ENTRIES, nextCursor: null });
  await renderApp("/community/events/event-1");
}

test("a decided event shows the winning photo beside its channel", async () => {
  await renderEvent({ status: "decided", winningEntry: ENTRIES[1] });

  const channelRow = await screen.findByRole("button", { name: /^Königspythons/ });

  expect(channelRow.findByType(Photo).props.mediaId).toBe("photo-1");
});

test("an entry opens the viewer at its position among all entries", async () => {
  const openViewer = jest.spyOn(photoViewerRequest, "open").mockResolvedValue(undefined);
  await renderEvent();

  fireEvent.press(await screen.findByRole("button", { name: "Foto von Tobias" }));

  expect(openViewer).toHaveBeenCalledWith({ mediaIds: ["photo-0", "photo-1"], initialIndex: 1 });
});

test.each([true, false])(
  "a decided event offers to withdraw an entry with winner %s",
  async (winner) => {
    await renderEvent({ status: "decided", ownEntry: { ...ENTRIES[0], winner } });

    expect(await screen.findByRole("button", { name: "Foto zurückziehen" })).toBeOnTheScreen();
  },
);

test("an entry that did not win is no longer promised a result", async () => {
  await renderEvent({ status: "decided", ownEntry: ENTRIES[0] });

  expect(await screen.findByText(/^Danke fürs Mitmachen/)).toBeOnTheScreen();
});
