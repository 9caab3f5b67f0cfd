import { act, fireEvent, screen } from "@testing-library/react-native";

import { apiMock } from "@/testing/api-mock";
import { createUserSummary } from "@/testing/factories/account";
import { createPost } from "@/testing/factories/community";
import { renderApp, runAndSettle } from "@/testing/render-app";

const REPLIES_PATH = "/posts/post-1/replies";
const REPLY = createPost({
  id: "reply-1",
  parentId: "post-1",
  text: "Ganz normal.",
  author: createUserSummary({ id: "jonas", displayName: "Jonas" }),
});

async function renderThread({ post = createPost(), search = "" } = {}) {
  apiMock.onGet("/posts/post-1").reply(200, post);
  apiMock
    .onGet(new RegExp(REPLIES_PATH))
    .reply(200, { items: [REPLY], nextCursor: null, hasSkippedReplies: false });
  const { services } = await renderApp(`/community/posts/post-1${search}`);
  await screen.findByText(REPLY.text);
  return services;
}

async function sendReply(text: string) {
  fireEvent.changeText(screen.getByLabelText("Antwort schreiben"), text);
  fireEvent.press(screen.getByRole("button", { name: "Antwort senden" }));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

test("a sent reply empties the input", async () => {
  apiMock.onPost(REPLIES_PATH).reply(201, REPLY);
  await renderThread();

  await sendReply(REPLY.text);

  expect(screen.getByLabelText("Antwort schreiben")).toHaveDisplayValue("");
});

test("a failed reply keeps its text", async () => {
  apiMock.onPost(REPLIES_PATH).reply(429, { code: "rate_limited" });
  await renderThread();

  await sendReply("Wieg ihn monatlich.");

  expect(screen.getByLabelText("Antwort schreiben")).toHaveDisplayValue("Wieg ihn monatlich.");
});

test("a failed reply shows the error", async () => {
  apiMock.onPost(REPLIES_PATH).reply(429, { code: "rate_limited" });
  await renderThread();

  await sendReply("Wieg ihn monatlich.");

  expect(screen.getByText(/zu viele Versuche/)).toBeOnTheScreen();
});

test("a retry repeats the clientId", async () => {
  apiMock.onPost(REPLIES_PATH).timeout();
  await renderThread();

  await sendReply(REPLY.text);
  await sendReply(REPLY.text);

  const [firstBody, secondBody] = apiMock.history.post.map((request) => JSON.parse(request.data));
  expect(secondBody.clientId).toBe(firstBody.clientId);
});

test("text changed after a lost response updates the stored reply", async () => {
  apiMock.onPost(REPLIES_PATH).timeoutOnce().onPost(REPLIES_PATH).reply(201, REPLY);
  apiMock.onPut("/posts/reply-1").reply(200, REPLY);
  await renderThread();

  await sendReply(REPLY.text);
  await sendReply("Ganz normal im Winter.");

  expect(JSON.parse(apiMock.history.put[0]?.data).text).toBe("Ganz normal im Winter.");
});

test("a link to a deleted reply says that it is unavailable", async () => {
  await renderThread({ search: "?replyId=deleted-reply" });

  expect(screen.getByText("Diese Antwort ist nicht mehr verfügbar.")).toBeOnTheScreen();
});

test("a deleted post shows a placeholder above its replies", async () => {
  await renderThread({ post: createPost({ status: "deleted", author: null, text: "" }) });

  expect(screen.getByText("Dieser Beitrag wurde gelöscht.")).toBeOnTheScreen();
});

describe("blocking the author of a reply", () => {
  beforeEach(async () => {
    apiMock.onPut().reply(204);
    const { dialogs } = await renderThread();
    fireEvent.press(screen.getByRole("button", { name: "Antworten" }));
    fireEvent.press(screen.getByRole("button", { name: "Aktionen zum Beitrag von Jonas" }));
    const [{ actions }] = jest.mocked(dialogs.showMenu).mock.calls[0];
    await runAndSettle(actions.find(({ label }) => label === "Mitglied blockieren").onSelect);
  });

  test("names that author in the request", () => {
    expect(apiMock.history.put).toMatchObject([{ url: "/blocks/jonas" }]);
  });

  test("removes their quote from the composer", () => {
    expect(screen.queryByText("Antwort an Jonas")).not.toBeOnTheScreen();
  });
});
