import { fireEvent, screen } from "@testing-library/react-native";

import { flushOutbox } from "@/state/outbox";
import { apiMock } from "@/testing/api-mock";
import { mockAcknowledgement, mockMessages, renderConversation, sendText } from "@/testing/chat";
import { createAccount } from "@/testing/factories/account";
import { createMessage } from "@/testing/factories/chat";
import { createListingDetail } from "@/testing/factories/listings";
import { pressButton } from "@/testing/press";
import { renderApp, runAndSettle } from "@/testing/render-app";
import { socketMock } from "@/testing/socket-mock";

const BLOCKED_ACKNOWLEDGEMENT = { error: "blocked", status: 403, message: "", fields: {} };

it("shows a message as pending until it is acknowledged", async () => {
  await renderConversation();
  socketMock.dropConnection();

  await sendText("Samstag passt.");
  expect(screen.getByText("wird gesendet")).toBeOnTheScreen();

  await runAndSettle(socketMock.acceptConnection);
  mockAcknowledgement(2);
  await runAndSettle(flushOutbox);
  expect(screen.getByLabelText("Du: Samstag passt., 14:00, gesendet")).toBeOnTheScreen();
});

it("shows one bubble when the acknowledgement of a stored message is lost", async () => {
  await renderConversation();
  socketMock.emitWithAck.mockRejectedValue(new Error("timeout"));
  await sendText("Samstag passt.");
  const [, { clientId, text }] = socketMock.emitWithAck.mock.lastCall;

  mockMessages([createMessage({ sequence: 2, clientId, text, senderId: createAccount().id })]);
  await runAndSettle(socketMock.acceptConnection);

  expect(screen.getAllByText("Samstag passt.")).toHaveLength(1);
  expect(screen.queryByText("wird gesendet")).toBeNull();
});

it("sends once on a double tap", async () => {
  await renderConversation();
  socketMock.dropConnection();
  fireEvent.changeText(screen.getByLabelText("Nachricht"), "Hallo");
  const button = screen.getByRole("button", { name: "Senden" });

  await runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(screen.getAllByText("Hallo")).toHaveLength(1);
});

it("sends a quick inquiry once on a double tap", async () => {
  const listing = createListingDetail();
  apiMock.onGet(`/listings/${listing.id}`).reply(200, listing);
  await renderApp(`/chats/new?listingId=${listing.id}`);
  const chip = await screen.findByRole("button", { name: "Noch verfügbar?" });

  await runAndSettle(() => {
    fireEvent.press(chip);
    fireEvent.press(chip);
  });

  expect(screen.getAllByLabelText(/^Du: Noch verfügbar\?/)).toHaveLength(1);
});

describe("a refused message", () => {
  beforeEach(async () => {
    await renderConversation();
    socketMock.emitWithAck.mockResolvedValueOnce(BLOCKED_ACKNOWLEDGEMENT);
    await sendText("Hallo");
  });

  it("names the reason", () => {
    expect(screen.getByRole("alert")).toHaveTextContent("Dieser Chat ist gesperrt.");
  });

  it("can be sent again", async () => {
    mockAcknowledgement(2);

    await pressButton("Erneut senden");

    expect(screen.getByLabelText("Du: Hallo, 14:00, gesendet")).toBeOnTheScreen();
  });

  it("can be discarded", async () => {
    await pressButton("Verwerfen");

    expect(screen.queryByText("Hallo")).toBeNull();
  });
});

it("counts the characters above the length limit", async () => {
  await renderConversation();
  const text = "a".repeat(5003);

  await sendText(text);

  expect(screen.getByText("Deine Nachricht ist 3 Zeichen zu lang.")).toBeOnTheScreen();
});

it("keeps a text that is too long", async () => {
  await renderConversation();
  const text = "a".repeat(5003);

  await sendText(text);

  expect(screen.getByLabelText("Nachricht")).toHaveDisplayValue(text);
});

it("restores a typed draft", async () => {
  await renderConversation();
  fireEvent.changeText(screen.getByLabelText("Nachricht"), "Ich könnte am");
  screen.unmount();

  await renderConversation();

  expect(screen.getByLabelText("Nachricht")).toHaveDisplayValue("Ich könnte am");
});

it.each([
  "blocked_by_viewer",
  "blocked_by_partner",
  "partner_deleted",
  "partner_suspended",
] as const)("disables the composer for the restriction %s", async (restriction) => {
  await renderConversation({ restriction });

  expect(screen.getByLabelText("Nachricht")).toBeDisabled();
  expect(screen.getByRole("button", { name: "Foto senden" })).toBeDisabled();
});
