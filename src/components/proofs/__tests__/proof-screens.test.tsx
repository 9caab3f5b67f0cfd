import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { verifyProofQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/query-client";
import { SignedInStack } from "@/components/navigation/signed-in-stack";
import { refreshAnimalQueries } from "@/hooks/animals/animal-cache";
import { apiMock } from "@/testing/api-mock";
import { createProof, createProofDraft, PROOF_DETAILS } from "@/testing/factories/proofs";
import { renderApp, runAndSettle } from "@/testing/render-app";

describe("a scan", () => {
  test("of an unknown token says so", async () => {
    apiMock.onGet("/public/proof/token-1").reply(200, { status: "unknown", proof: null });

    await renderApp("/share/proof/token-1");

    expect(await screen.findByText("Nachweis unbekannt")).toBeOnTheScreen();
  });

  test("shows no status after a network error, not even a cached one", async () => {
    const queryKey = verifyProofQueryKey({ path: { token: "token-1" } });
    apiMock.onGet("/public/proof/token-1").networkError();
    await renderApp("/account/about");
    queryClient.setQueryData(queryKey, { status: "valid", proof: createProof() });

    act(() => router.push("/share/proof/token-1"));

    await screen.findByRole("button", { name: /versuchen/ });
    expect(screen.queryByText(/Gültig|unbekannt/)).toBeNull();
  });

  test("opens the report sheet in the running navigator", async () => {
    apiMock.onGet("/public/proof/token-1").reply(200, { status: "valid", proof: createProof() });
    await renderApp("/account/about");
    await act(async () => router.push("/share/proof/token-1"));

    fireEvent.press(await screen.findByRole("button", { name: /melden/i }));

    await screen.findAllByRole("radio");
    expect(screen.UNSAFE_getAllByType(SignedInStack).length).toBe(1);
  });
});

describe("a correction", () => {
  async function submitCorrection() {
    apiMock.onGet("/proofs/proof-1").reply(200, createProof());
    apiMock.onGet("/animals/animal-1/proof-draft").reply(200, createProofDraft());
    await renderApp("/animals/animal-1/proof?replacedProofId=proof-1");
    fireEvent.press(await screen.findByRole("button", { name: "Widerrufen und neu ausstellen" }));
  }

  test("is filled from the replaced proof", async () => {
    const newProof = createProof({ id: "proof-2", number: "HN-2027-000413" });
    apiMock.onPost("/animals/animal-1/proofs").reply(201, newProof);
    apiMock.onGet("/proofs/proof-2").reply(200, newProof);

    await submitCorrection();

    await screen.findByText("HN-2027-000413");
    expect(JSON.parse(apiMock.history.post[0].data)).toMatchObject({
      replacedProofId: "proof-1",
      buyer: PROOF_DETAILS.buyer,
      handoverDate: PROOF_DETAILS.handoverDate,
    });
  });

  describe("whose marking is edited after a network error", () => {
    /** Returns each request's `replacedProofId`. The retry's response has `storedMarking`. */
    async function retryWithMarking(marking: string, storedMarking: string) {
      const details = { ...PROOF_DETAILS, marking: storedMarking };
      const newProof = createProof({ id: "proof-2", number: "HN-2027-000413", details });
      apiMock.onPost("/animals/animal-1/proofs").networkErrorOnce();
      apiMock.onPost("/animals/animal-1/proofs").reply(201, newProof);
      apiMock.onGet("/proofs/proof-2").reply(200, newProof);
      await submitCorrection();
      await screen.findByText(/Keine Verbindung zum Server/);
      fireEvent.changeText(screen.getByLabelText(/^Kennzeichnung/), marking);
      fireEvent.press(screen.getByRole("button", { name: "Widerrufen und neu ausstellen" }));
      await screen.findByText("HN-2027-000413");
      return apiMock.history.post.map(({ data }) => JSON.parse(data).replacedProofId);
    }

    test("replaces the proof of the first attempt", async () => {
      expect(await retryWithMarking("276099", "276098")).toEqual(["proof-1", "proof-1", "proof-2"]);
    });

    test("keeps a proof that has the edit", async () => {
      expect(await retryWithMarking("276099", "276099")).toEqual(["proof-1", "proof-1"]);
    });
  });

  test("names an unprintable character as the cause of its refusal", async () => {
    const code = "unprintable_character";
    apiMock
      .onPost("/animals/animal-1/proofs")
      .reply(422, { code, message: "", fields: { "buyer.name": code } });

    await submitCorrection();

    expect(await screen.findByText(/lässt sich nicht drucken/)).toBeOnTheScreen();
  });
});

describe("a profile that is edited from the form", () => {
  beforeEach(async () => {
    const draftRoute = apiMock.onGet("/animals/animal-1/proof-draft");
    draftRoute.reply(200, createProofDraft());
    await renderApp("/animals/animal-1/proof");
    fireEvent.changeText(await screen.findByLabelText("Vor- und Nachname"), "Jonas Weber");
    draftRoute.reply(200, { ...createProofDraft(), marking: "276100" });
    await runAndSettle(refreshAnimalQueries);
  });

  test("brings its new marking", () => {
    expect(screen.getByLabelText(/^Kennzeichnung/)).toHaveDisplayValue("276100");
  });

  test("removes its deleted marking", async () => {
    apiMock.onGet("/animals/animal-1/proof-draft").reply(200, createProofDraft());
    await runAndSettle(refreshAnimalQueries);

    expect(screen.getByLabelText(/^Kennzeichnung/)).toHaveDisplayValue("");
  });

  test("leaves the typed buyer", () => {
    expect(screen.getByLabelText("Vor- und Nachname")).toHaveDisplayValue("Jonas Weber");
  });
});

test("the recipient can share the PDF after the issuer's deletion", async () => {
  apiMock
    .onGet("/proofs/proof-1")
    .reply(200, createProof({ role: "recipient", details: null, issuerName: null }));

  await renderApp("/proofs/proof-1");

  expect(await screen.findByRole("button", { name: /PDF teilen/ })).toBeEnabled();
});
