import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import { Photo } from "@/components/media/photo";
import { startSession } from "@/state/session";
import { apiMock } from "@/testing/api-mock";
import { renderWithProviders } from "@/testing/render";

const CREDENTIALS = { userId: "user-1", accessToken: "first", refreshToken: "refresh" };

function getImageSource() {
  return screen.UNSAFE_getByType(Image).props.source;
}

beforeEach(() => startSession(CREDENTIALS));

it("loads the small size of a public photo without the token", () => {
  renderWithProviders(<Photo mediaId="a" />);

  expect(getImageSource()).toEqual({ uri: "/media/a/small" });
});

it("keeps the cache key of a private photo when the token changes", () => {
  renderWithProviders(<Photo mediaId="a" isPrivate />);

  act(() => startSession({ ...CREDENTIALS, accessToken: "second" }));

  expect(getImageSource().cacheKey).toBe("user-1/a/small");
});

it("reloads a private photo with a refreshed token", async () => {
  apiMock.onGet("/media/a/small").replyOnce(401).onGet("/media/a/small").reply(200);
  apiMock.onPost("/auth/refresh").reply(200, { accessToken: "second", refreshToken: "next" });
  renderWithProviders(<Photo mediaId="a" isPrivate />);

  fireEvent(screen.UNSAFE_getByType(Image), "error");

  await waitFor(() => expect(getImageSource().headers).toEqual({ Authorization: "Bearer second" }));
});
