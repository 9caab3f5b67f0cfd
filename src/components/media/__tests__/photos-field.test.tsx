import { act, fireEvent, screen } from "@testing-library/react-native";
import { FormikProvider } from "formik";
import Joi from "joi";

import { PhotosField } from "@/components/media/photos-field";
import { Button } from "@/components/ui/button";
import { convertToFormPhotos, convertToMediaIds, photosSchema } from "@/hooks/media/form-photos";
import { useForm } from "@/hooks/use-form";
import { apiMock } from "@/testing/api-mock";
import { renderWithProviders } from "@/testing/render";

const mockPickPhotos = jest.fn();
jest.mock("@/hooks/media/use-photo-picker", () => ({
  usePhotoPicker: () => ({ pickPhotos: mockPickPhotos }),
}));

const onSave = jest.fn();

function PhotosForm({ mediaIds = [], ...fieldProps }) {
  const form = useForm({
    initialValues: { photos: convertToFormPhotos(mediaIds) },
    schema: Joi.object({ photos: photosSchema }),
    onSubmit: (values) => onSave(convertToMediaIds(values.photos)),
  });

  return (
    <FormikProvider value={form}>
      <PhotosField name="photos" purpose="listing" limit={5} {...fieldProps} />
      <Button label="Speichern" onPress={form.handleSubmit} />
    </FormikProvider>
  );
}

async function pressButton(name) {
  const button = screen.getByRole("button", { name });
  await act(async () => void fireEvent.press(button));
}

async function addPhotos(photoCount) {
  mockPickPhotos.mockResolvedValueOnce(
    Array.from({ length: photoCount }, (_, index) => ({ uri: `file:///photo-${index}.jpg` })),
  );
  await pressButton("Fotos hinzufügen");
}

function mockPendingUpload() {
  apiMock
    .onPost("/media")
    .reply(
      ({ signal }) =>
        new Promise((_, reject) =>
          signal.addEventListener("abort", () => reject(new Error("aborted"))),
        ),
    );
}

it("saves added photos after the existing ones", async () => {
  apiMock.onPost("/media").reply(() => [201, { id: `new-${apiMock.history.post.length}` }]);
  renderWithProviders(<PhotosForm mediaIds={["a"]} />);

  await addPhotos(2);
  await pressButton("Speichern");

  expect(onSave).toHaveBeenCalledWith(["a", "new-1", "new-2"]);
});

it("asks the picker for 4:3 photos up to the limit", async () => {
  renderWithProviders(<PhotosForm mediaIds={["a", "b"]} />);

  await addPhotos(0);

  expect(mockPickPhotos).toHaveBeenCalledWith({ aspect: "fixed", limit: 3 });
});

it("shows the progress of an upload", async () => {
  mockPendingUpload();
  renderWithProviders(<PhotosForm />);
  await addPhotos(1);

  act(() => apiMock.history.post[0].onUploadProgress({ progress: 0.4 }));

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 40 });
});

it("refuses to save while an upload runs", async () => {
  mockPendingUpload();
  renderWithProviders(<PhotosForm />);
  await addPhotos(1);

  await pressButton("Speichern");

  expect(screen.getByText(/werden noch hochgeladen/)).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

it("names the cause of a failed upload", async () => {
  apiMock.onPost("/media").reply(422, { code: "file_corrupt" });
  renderWithProviders(<PhotosForm />);

  await addPhotos(1);

  expect(screen.getByText(/beschädigt oder unvollständig/)).toBeOnTheScreen();
});

it("refuses to save after a failed upload", async () => {
  apiMock.onPost("/media").networkError();
  renderWithProviders(<PhotosForm />);
  await addPhotos(1);

  await pressButton("Speichern");

  expect(screen.getByText(/Nicht alle Fotos wurden hochgeladen/)).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

describe("after a retry", () => {
  beforeEach(async () => {
    apiMock.onPost("/media").networkErrorOnce().onPost("/media").reply(201, { id: "new" });
    renderWithProviders(<PhotosForm mediaIds={["a"]} />);
    await addPhotos(1);
    await pressButton(/wiederholen/);
  });

  it("saves the photo", async () => {
    await pressButton("Speichern");

    expect(onSave).toHaveBeenCalledWith(["a", "new"]);
  });

  it("has sent the same clientId twice", () => {
    const [firstId, secondId] = apiMock.history.post.map(({ data }) => data.get("clientId"));

    expect([firstId, secondId]).toEqual([expect.any(String), firstId]);
  });
});

it("aborts the upload of a removed photo", async () => {
  mockPendingUpload();
  renderWithProviders(<PhotosForm />);
  await addPhotos(1);

  await pressButton("Foto 1 entfernen");

  expect(apiMock.history.post[0].signal.aborted).toBe(true);
});

it.each([
  ["Als Titelbild verwenden", ["c", "a", "b", "d"]],
  ["Nach vorne", ["a", "c", "b", "d"]],
  ["Nach hinten", ["a", "b", "d", "c"]],
  ["Entfernen", ["a", "b", "d"]],
])("applies the menu action %s", async (label, expected) => {
  const { services } = renderWithProviders(<PhotosForm mediaIds={["a", "b", "c", "d"]} />);
  services.dialogs.showMenu.mockImplementation(({ actions }) =>
    actions.find((action) => action.label === label).onSelect(),
  );

  await pressButton("Foto 3 von 4");
  await pressButton("Speichern");

  expect(onSave).toHaveBeenCalledWith(expected);
});

it("calls onLimitReached instead of the picker when it is full", async () => {
  const onLimitReached = jest.fn();
  renderWithProviders(
    <PhotosForm mediaIds={["a", "b"]} limit={2} onLimitReached={onLimitReached} />,
  );

  await pressButton("Fotos hinzufügen");

  expect(onLimitReached).toHaveBeenCalledTimes(1);
  expect(mockPickPhotos).not.toHaveBeenCalled();
});

it("keeps existing photos over the limit", async () => {
  renderWithProviders(<PhotosForm mediaIds={["a", "b", "c"]} limit={2} />);

  await pressButton("Speichern");

  expect(onSave).toHaveBeenCalledWith(["a", "b", "c"]);
});
