import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { apiMock } from "@/testing/api-mock";
import { createAnimal, mockAnimals } from "@/testing/factories/animals";
import { renderApp, runAndSettle } from "@/testing/render-app";

const GRANDFATHER = createAnimal({ name: "Odin", sex: "male", externalFather: "Bor" });
const FATHER = createAnimal({
  name: "Balu",
  sex: "male",
  fatherId: GRANDFATHER.id,
  archived: true,
});
const ANIMAL = createAnimal({ name: "Nala", fatherId: FATHER.id });

async function renderPedigree(animalId: string, writableIds: string[] | null = null) {
  mockAnimals([GRANDFATHER, FATHER, ANIMAL], writableIds);
  await renderApp(`/animals/${animalId}/pedigree`);
}

test("the tree ends with the grandparents", async () => {
  await renderPedigree(ANIMAL.id);

  await screen.findByLabelText(/^Vater von Balu: Odin/);

  expect(screen.queryByLabelText(/^Vater von Odin/)).toBeNull();
});

test("tapping an ancestor opens its pedigree", async () => {
  await renderPedigree(ANIMAL.id);

  fireEvent.press(await screen.findByLabelText(/^Vater von Nala: Balu/));

  expect(await screen.findByLabelText("Vater von Odin: Bor, extern")).toBeOnTheScreen();
});

test("a double tap on an ancestor opens its pedigree once", async () => {
  await renderPedigree(ANIMAL.id);
  const fatherCard = await screen.findByLabelText(/^Vater von Nala: Balu/);
  await runAndSettle(() => {
    fireEvent.press(fatherCard);
    fireEvent.press(fatherCard);
  });

  await runAndSettle(router.back);

  expect(screen).toHavePathname(`/animals/${ANIMAL.id}/pedigree`);
});

test("the offspring are listed", async () => {
  await renderPedigree(FATHER.id);

  expect(await screen.findByRole("button", { name: /^Nala/ })).toBeOnTheScreen();
});

test("an empty slot saves an external name", async () => {
  apiMock.onPatch(`/animals/${ANIMAL.id}`).reply(200, ANIMAL);
  await renderPedigree(ANIMAL.id);

  fireEvent.press(await screen.findByLabelText("Mutter von Nala ergänzen"));
  fireEvent.press(await screen.findByRole("radio", { name: "Externes Tier" }));
  fireEvent.changeText(await screen.findByLabelText("Name"), " Hera ");
  fireEvent.press(screen.getByRole("button", { name: "Speichern" }));

  await screen.findByText("Stammbaum gespeichert");
  expect(JSON.parse(apiMock.history.patch[0].data)).toEqual({
    motherId: null,
    externalMother: "Hera",
  });
});

test("an empty slot suggests only older animals", async () => {
  const child = createAnimal({ name: "Kira", birthDate: "2024-07-01" });
  mockAnimals([
    child,
    createAnimal({ name: "Freya", birthDate: "2019-07-01" }),
    createAnimal({ name: "Mila", birthDate: "2025-07-01" }),
  ]);

  await renderApp(`/half-sheets/parent?animalId=${child.id}&role=mother`);

  expect(await screen.findByRole("button", { name: "Freya" })).toBeOnTheScreen();
  expect(screen.queryByText("Mila")).toBeNull();
});

test("the QR code of a shared pedigree comes from the stored animal", async () => {
  mockAnimals([{ ...ANIMAL, shareToken: "token" }]);
  apiMock.onGet(`/animals/${ANIMAL.id}/share`).networkError();

  await renderApp(`/animals/${ANIMAL.id}/share`);

  expect(await screen.findByLabelText("QR-Code zum Stammbaum von Nala")).toBeOnTheScreen();
});

test("a read-only animal offers no slot to fill", async () => {
  await renderPedigree(ANIMAL.id, []);

  await screen.findByText(/über dem Limit deines Tarifs/);

  expect(screen.queryByLabelText(/ergänzen$/)).toBeNull();
});

test("a network error does not make a shared link look invalid", async () => {
  apiMock.onGet("/public/pedigree/abc").networkError();

  await renderApp("/share/pedigree/abc", { account: null });

  expect(await screen.findByRole("button", { name: /versuchen/ })).toBeOnTheScreen();
  expect(screen.queryByText("Dieser Link ist nicht gültig")).toBeNull();
});
