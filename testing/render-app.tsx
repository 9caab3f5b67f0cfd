import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import type { Account } from "@/api/generated";
import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/services-context";
import { endSession } from "@/state/session";

import { apiMock } from "./api-mock";
import { createTestServices } from "./create-test-services";
import { createAccount } from "./factories/account";
import { startTestSession } from "./session";

interface RenderAppOptions {
  /** `null` starts signed out. */
  account?: Account | null;
  services?: Partial<Services>;
}

/** Renders the whole app at `initialUrl`. `renderRouter` switches Jest to fake timers. */
export async function renderApp(
  initialUrl: string,
  { account = createAccount(), services: overrides }: RenderAppOptions = {},
) {
  const services = createTestServices(overrides);
  endSession();
  if (account) {
    apiMock.onGet("/account").reply(200, account);
    startTestSession(account.id);
  }
  renderRouter("src/app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { services };
}

/** Runs `action`, and then the requests and renders that it causes. */
export async function runAndSettle(action: () => unknown) {
  act(() => void action());
  await act(() => jest.advanceTimersByTimeAsync(50));
}
