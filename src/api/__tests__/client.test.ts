import { getErrorMessage } from "@/api/errors";
import { getAccount, login } from "@/api/generated";
import { connection$ } from "@/state/connection";
import { endSession, session$, startSession } from "@/state/session";
import { apiMock } from "@/testing/api-mock";

const NEW_TOKENS = { accessToken: "new-access", refreshToken: "new-refresh" };

function mockExpiredAccessToken() {
  apiMock
    .onGet("/account")
    .reply(({ headers }) =>
      headers.Authorization === "Bearer new-access" ? [200, { id: "lena" }] : [401],
    );
}

beforeEach(() => {
  startSession({ userId: "lena", accessToken: "old-access", refreshToken: "old-refresh" });
});

test("a request is repeated with the refreshed token after a 401", async () => {
  mockExpiredAccessToken();
  apiMock.onPost("/auth/refresh").reply(200, NEW_TOKENS);

  const { data } = await getAccount();

  expect(data).toEqual({ id: "lena" });
});

test("five parallel 401s cause one refresh", async () => {
  mockExpiredAccessToken();
  apiMock.onPost("/auth/refresh").reply(200, NEW_TOKENS);

  await Promise.all(Array.from({ length: 5 }, () => getAccount()));

  expect(apiMock.history.post).toHaveLength(1);
});

test("a refused refresh ends the session", async () => {
  mockExpiredAccessToken();
  apiMock.onPost("/auth/refresh").reply(401);

  await expect(getAccount()).rejects.toThrow();

  expect(session$.userId.get()).toBeNull();
});

test("a second 401 after the refresh ends the session", async () => {
  apiMock.onGet("/account").reply(401);
  apiMock.onPost("/auth/refresh").reply(200, NEW_TOKENS);

  await expect(getAccount()).rejects.toThrow();

  expect(session$.userId.get()).toBeNull();
});

test("a network error during the refresh keeps the session", async () => {
  mockExpiredAccessToken();
  apiMock.onPost("/auth/refresh").networkError();

  await expect(getAccount()).rejects.toThrow();

  expect(session$.userId.get()).toBe("lena");
});

test("a wrong password causes no refresh", async () => {
  apiMock.onPost("/auth/login").reply(401, { code: "invalid_credentials" });

  await expect(login({ body: { email: "lena@example.com", password: "wrong" } })).rejects.toThrow();

  expect(apiMock.history.post).toHaveLength(1);
});

test("a response that arrives after sign-out is discarded", async () => {
  apiMock.onGet("/account").reply(() => {
    endSession();
    return [200, { id: "lena" }];
  });

  await expect(getAccount()).rejects.toThrow("The session changed");
});

test("requests time out after 15 seconds", async () => {
  apiMock.onGet("/account").reply(200);

  await getAccount();

  expect(apiMock.history.get[0].timeout).toBe(15_000);
});

test("a timeout asks the user to retry", async () => {
  apiMock.onGet("/account").timeout();

  const message = await getAccount().catch(getErrorMessage);

  expect(message).toBe("Der Server antwortet gerade nicht. Versuch es noch einmal.");
});

test("a network error marks the server as unreachable", async () => {
  apiMock.onGet("/account").networkError();

  await expect(getAccount()).rejects.toThrow();

  expect(connection$.isServerReachable.get()).toBe(false);
});
