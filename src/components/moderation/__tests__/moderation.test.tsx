import { dehydrate } from "@tanstack/react-query";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { queryClient } from "@/api/query-client";
import { persistOptions } from "@/api/query-persistence";
import { apiMock } from "@/testing/api-mock";
import { createAccount } from "@/testing/factories/account";
import { renderApp, runAndSettle } from "@/testing/render-app";

const MODERATOR_OPTIONS = { account: createAccount({ role: "moderator" }) };

function mockReport(overrides = {}) {
  const report = {
    id: "report-1",
    reference: "183B8464",
    status: "open",
    reason: "spam",
    details: "",
    location: "Kanal Geckos",
    createdAt: "2027-01-04T10:00:00Z",
    otherOpenReports: [],
    decisions: [],
    earlierMeasures: [],
    availableActions: ["remove_post", "dismiss_report"],
    ...overrides,
  };
  apiMock.onGet(`/moderation/reports/${report.id}`).reply(200, report);
  return report;
}

async function renderDecisionSheet() {
  mockReport();
  await renderApp("/sheets/report-decision?reportId=report-1", MODERATOR_OPTIONS);
  await screen.findAllByRole("radio");
}

async function selectAction(name) {
  await runAndSettle(() => fireEvent.press(screen.getByRole("radio", { name })));
}

test("a measure suggests a reason that names the reported rule", async () => {
  await renderDecisionSheet();

  await selectAction(/Beitrag entfernen/);

  expect(screen.getByLabelText("Begründung")).toHaveDisplayValue(/^Spam/);
});

test("another action replaces the suggested reason", async () => {
  await renderDecisionSheet();
  await selectAction(/Beitrag entfernen/);

  await selectAction(/Meldung abweisen/);

  expect(screen.getByLabelText("Begründung")).toHaveDisplayValue(/verstößt nicht/);
});

test("selecting an action keeps a typed reason", async () => {
  await renderDecisionSheet();
  await runAndSettle(() => fireEvent.changeText(screen.getByLabelText("Begründung"), "Werbung"));

  await selectAction(/Beitrag entfernen/);

  expect(screen.getByLabelText("Begründung")).toHaveDisplayValue("Werbung");
});

test("a resolved report leads to the next open one", async () => {
  mockReport({ status: "resolved" });
  const openReport = mockReport({ id: "report-2", reference: "8E71D700" });
  apiMock
    .onGet(/\/moderation\/reports(\?|$)/)
    .reply(200, { items: [openReport], nextCursor: null });
  await renderApp("/moderation/reports/report-1", MODERATOR_OPTIONS);

  fireEvent.press(await screen.findByRole("button", { name: "Nächste Meldung" }));

  expect(await screen.findByText("8E71D700")).toBeOnTheScreen();
});

test.each(["/moderation", "/moderation/channels", "/sheets/report-decision?reportId=report-1"])(
  "%s is locked without the moderator role",
  async (url) => {
    await renderApp(url);

    expect(await screen.findByText("Nur für die Moderation")).toBeOnTheScreen();
  },
);

test.each(["reports", "log", "verifications"])(
  "/moderation/%s is not stored offline",
  async (name) => {
    apiMock.onGet(/^\/moderation\//).reply(200, { items: [], nextCursor: null });
    await renderApp(`/moderation/${name}`, MODERATOR_OPTIONS);
    await waitFor(() => expect(screen.queryByLabelText("Wird geladen")).not.toBeOnTheScreen());

    const { queries } = dehydrate(queryClient, persistOptions.dehydrateOptions);

    expect(queries.filter(({ state }) => state.data.pages)).toEqual([]);
  },
);
