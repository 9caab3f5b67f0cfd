import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { ChannelDetail, ChannelListItem } from "@/api/generated";
import { PostBody } from "@/components/community/post-body";
import { apiMock } from "@/testing/api-mock";
import { createChannel, createPhotoEvent, createPost } from "@/testing/factories/community";
import { renderWithProviders } from "@/testing/render";
import { renderApp, runAndSettle } from "@/testing/render-app";

const POST = createPost();

async function renderTab(channels: ChannelListItem[]) {
  apiMock.onGet("/channels").reply(200, channels);
  apiMock.onGet("/photo-events").reply(200, []);
  await renderApp("/community");
  await screen.findByText("Königspythons");
}

async function renderChannel(channel: ChannelDetail) {
  apiMock.onGet(`/channels/${channel.id}`).reply(200, channel);
  apiMock.onGet(`/channels/${channel.id}/posts`).reply(200, { items: [POST], nextCursor: null });
  apiMock.onPut().reply(204);
  await renderApp(`/community/channels/${channel.id}`);
  await screen.findByText(POST.text);
}

test("a capped count of new posts ends in a plus", async () => {
  await renderTab([createChannel({ newPostCount: { value: 99, isCapped: true } })]);

  expect(screen.getByText("99+ neu")).toBeOnTheScreen();
});

test("followed channels are listed first", async () => {
  await renderTab([
    createChannel(),
    createChannel({ id: "channel-2", germanName: "Boas", isFollowed: true }),
  ]);

  expect(screen.getAllByText(/^(Boas|Königspythons)$/)[0]).toHaveTextContent("Boas");
});

test("the followed filter hides the other channels", async () => {
  await renderTab([
    createChannel(),
    createChannel({ id: "channel-2", germanName: "Boas", isFollowed: true }),
  ]);

  fireEvent.press(screen.getByRole("radio", { name: "Gefolgt" }));

  expect(screen.getByText("Boas")).toBeOnTheScreen();
  expect(screen.queryByText("Königspythons")).not.toBeOnTheScreen();
});

test("a server without channels does not ask to follow one", async () => {
  apiMock.onGet("/channels").reply(200, []);

  await renderApp("/community");

  expect(await screen.findByText("Noch keine Kanäle")).toBeOnTheScreen();
});

test("closing a search without results lists all channels at once", async () => {
  await renderTab([createChannel()]);
  apiMock.onGet("/channels?query=Dodo").reply(200, []);
  fireEvent.press(screen.getByRole("button", { name: "Kanäle durchsuchen" }));
  fireEvent.changeText(screen.getByLabelText("Tierart oder Thema"), "Dodo");
  await screen.findByText("Kein Kanal gefunden");

  await runAndSettle(() =>
    fireEvent.press(screen.getByRole("button", { name: "Suche schließen" })),
  );

  expect(screen.getByText("Königspythons")).toBeOnTheScreen();
});

test("opening a followed channel marks it as read up to its newest post", async () => {
  await renderChannel(createChannel({ isFollowed: true }));

  await waitFor(() => expect(apiMock.history.put).toHaveLength(1));
  expect(JSON.parse(apiMock.history.put[0]?.data)).toEqual({ readUntil: POST.createdAt });
});

test("an archived channel offers no new post", async () => {
  await renderChannel(createChannel({ isArchived: true }));

  expect(screen.queryByRole("button", { name: "Beitrag schreiben" })).not.toBeOnTheScreen();
});

test("a channel leads to its past photo events", async () => {
  const items = [createPhotoEvent({ status: "decided", theme: "Herbstfarben" })];
  apiMock.onGet("/channels/channel-1/past-photo-events").reply(200, { items, nextCursor: null });
  await renderChannel(createChannel({ hasPastPhotoEvents: true }));

  fireEvent.press(screen.getByRole("button", { name: "Frühere Foto-Events" }));

  expect(await screen.findByText("Herbstfarben")).toBeOnTheScreen();
});

test("a preview skips the blank lines after a greeting", async () => {
  renderWithProviders(
    <PostBody post={createPost({ text: "Hallo,\n\n \nwer hilft?" })} onTextPress={jest.fn()} />,
  );

  expect(
    await screen.findByText("Hallo,\nwer hilft?", { normalizer: (text) => text }),
  ).toBeOnTheScreen();
});
