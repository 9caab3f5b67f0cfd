import { fireEvent, screen } from "@testing-library/react-native";

import type { PedigreeAnimal, TransferOffer } from "@/api/generated";
import { apiMock } from "@/testing/api-mock";
import { createUserSummary } from "@/testing/factories/account";
import { createAnimal, mockAnimals } from "@/testing/factories/animals";
import { PROOF_FACTS } from "@/testing/factories/proofs";
import { renderApp } from "@/testing/render-app";

function createNode(name: string, father: PedigreeAnimal | null = null): PedigreeAnimal {
  return { ...PROOF_FACTS, name, isExternal: false, photoId: null, father, mother: null };
}

const OFFER: TransferOffer = {
  id: "transfer-1",
  status: "offered",
  receivedAnimalId: null,
  seller: createUserSummary(),
  content: {
    animal: createNode("Kira"),
    photoCount: 1,
    weightCount: 4,
    sheddingCount: 2,
    feedingCount: 9,
    proofNumber: null,
  },
};

test("a full quota says that the offer stays open", async () => {
  apiMock.onGet("/transfers/transfer-1").reply(200, OFFER);
  apiMock
    .onPost("/transfers/transfer-1/accept")
    .reply(409, { code: "animal_limit_reached", message: "" });
  await renderApp("/transfers/transfer-1");

  fireEvent.press(await screen.findByRole("button", { name: "Übernehmen" }));

  expect(await screen.findByText(/Das Angebot bleibt offen/)).toBeOnTheScreen();
});

test("an offspring's tree shows a snapshot up to the grandparents", async () => {
  const mother = createAnimal({
    name: "Kira",
    externalFather: "Balu",
    fatherSnapshot: createNode("Balu", createNode("Odin")),
  });
  const child = createAnimal({ name: "Junior", motherId: mother.id });
  mockAnimals([mother, child]);

  await renderApp(`/animals/${child.id}/pedigree`);

  expect(await screen.findByLabelText("Vater von Kira: Balu, Pastel")).toBeOnTheScreen();
  expect(screen.queryByText("Odin")).toBeNull();
});
