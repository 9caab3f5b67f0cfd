import * as Sentry from "@sentry/react-native";

import { createSentryCrashReporter } from "../sentry-crash-reporter";

jest.mock("@sentry/react-native", () => ({ init: jest.fn(), setUser: jest.fn() }));

const DSN = "https://key@sentry.example/1";

test("Sentry stays off without a DSN", () => {
  createSentryCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test("reports carry no breadcrumbs", () => {
  createSentryCrashReporter(DSN);

  expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ maxBreadcrumbs: 0 }));
});

test("reports identify the user by id alone", () => {
  createSentryCrashReporter(DSN).setUserId("lena");

  expect(Sentry.setUser).toHaveBeenCalledWith({ id: "lena" });
});
