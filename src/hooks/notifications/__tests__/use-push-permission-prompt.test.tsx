import { renderHook } from "@testing-library/react-native";

import "@/i18n";
import { ServicesContext } from "@/services/services-context";
import { storage } from "@/state/storage";
import { createTestServices } from "@/testing/create-test-services";

import { usePushPermissionPrompt } from "../use-push-permission-prompt";

function renderPrompt({ hasPermission = false, isAccepted = true } = {}) {
  const services = createTestServices();
  jest.mocked(services.push.hasPermission).mockResolvedValue(hasPermission);
  jest.mocked(services.dialogs.confirm).mockResolvedValue(isAccepted);
  const { result } = renderHook(usePushPermissionPrompt, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return { ...services, showPrompt: result.current };
}

beforeEach(() => storage.clearAll());

it("requests the permission after the user agreed", async () => {
  const { showPrompt, push } = renderPrompt();

  await showPrompt("chat");

  expect(push.register).toHaveBeenCalled();
});

it("does not request the permission when the user declines", async () => {
  const { showPrompt, push } = renderPrompt({ isAccepted: false });

  await showPrompt("chat");

  expect(push.register).not.toHaveBeenCalled();
});

it("asks only once", async () => {
  const { showPrompt, dialogs } = renderPrompt();

  await Promise.all([showPrompt("chat"), showPrompt("listing")]);

  expect(dialogs.confirm).toHaveBeenCalledTimes(1);
});

it("does not ask when the permission is granted", async () => {
  const { showPrompt, dialogs } = renderPrompt({ hasPermission: true });

  await showPrompt("chat");

  expect(dialogs.confirm).not.toHaveBeenCalled();
});
