import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";

import { queryClient } from "@/api/query-client";
import { CropPhotoScreen } from "@/components/media/crop-photo-screen";
import { Button } from "@/components/ui/button";
import { usePhotoPicker } from "@/hooks/media/use-photo-picker";
import { ServicesContext } from "@/services/services-context";
import { dismissToast, toast$ } from "@/state/toast";
import { createTestServices } from "@/testing/create-test-services";

jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const mockOperations = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  rotate: jest.fn().mockReturnThis(),
};
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: (uri) => ({
      ...mockOperations,
      release: jest.fn(),
      renderAsync: async () => ({
        release: jest.fn(),
        saveAsync: async () => ({ uri: `cropped-${uri}` }),
      }),
    }),
  },
}));

const onPicked = jest.fn();

function createPickerResult(...uris) {
  return { assets: uris.map((uri) => ({ uri, width: 3000, height: 4000 })) };
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await act(() => jest.advanceTimersByTimeAsync(50));
  const canvas = screen.queryByTestId("crop-canvas");
  if (canvas) fireEvent(canvas, "layout", { nativeEvent: { layout: { width: 392, height: 600 } } });
}

async function openPicker({ source = "Aus Galerie wählen", aspect = "fixed", limit = 5 } = {}) {
  const services = createTestServices();
  services.dialogs.showMenu.mockImplementation(({ actions, onCancel }) =>
    source ? actions.find((action) => action.label === source).onSelect() : onCancel(),
  );

  function PickerScreen() {
    const { pickPhotos } = usePhotoPicker();
    const pickUris = async () =>
      onPicked((await pickPhotos({ aspect, limit })).map(({ uri }) => uri));
    return <Button label="Wählen" onPress={pickUris} />;
  }

  renderRouter(
    { _layout: () => <Stack />, index: PickerScreen, "crop-photo": CropPhotoScreen },
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </ServicesContext>
      ),
    },
  );
  await pressButton("Wählen");
  return services;
}

beforeEach(() => {
  dismissToast();
  launchImageLibraryAsync.mockResolvedValue(createPickerResult("gallery"));
  launchCameraAsync.mockResolvedValue(createPickerResult("camera"));
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe("source selection", () => {
  it("returns no photo when the menu is cancelled", async () => {
    await openPicker({ source: null });

    expect(onPicked).toHaveBeenCalledWith([]);
  });

  it("returns no photo when the gallery is cancelled", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    await openPicker();

    expect(onPicked).toHaveBeenCalledWith([]);
  });

  it("returns the cropped photo of the camera", async () => {
    await openPicker({ source: "Foto aufnehmen" });

    await pressButton("Übernehmen");

    expect(onPicked).toHaveBeenCalledWith(["cropped-camera"]);
  });

  it("offers the gallery when the camera is denied", async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    const { dialogs } = await openPicker({ source: "Foto aufnehmen" });
    await pressButton("Übernehmen");

    expect(dialogs.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ confirmLabel: "Aus Galerie wählen" }),
    );
    expect(onPicked).toHaveBeenCalledWith(["cropped-gallery"]);
  });

  it("drops the photos over the limit", async () => {
    launchImageLibraryAsync.mockResolvedValue(createPickerResult("a", "b", "c"));

    await openPicker({ limit: 2 });

    expect(screen.getByText("Foto 1 von 2")).toBeOnTheScreen();
  });

  it("reports a file that is no photo", async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "text", width: 0, height: 0 }] });

    await openPicker();

    expect(toast$.peek().message).toMatch(/ließ sich nicht öffnen/);
  });
});

describe("several photos", () => {
  beforeEach(async () => {
    launchImageLibraryAsync.mockResolvedValue(createPickerResult("a", "b"));
    await openPicker();
  });

  it.each([
    ["crops them in order", ["Übernehmen", "Übernehmen"], ["cropped-a", "cropped-b"]],
    ["omits a skipped one", ["Weglassen", "Übernehmen"], ["cropped-b"]],
    [
      "keeps the finished ones when the screen is closed",
      ["Übernehmen", "Schließen"],
      ["cropped-a"],
    ],
  ])("%s", async (_, buttonNames, expected) => {
    for (const name of buttonNames) await pressButton(name);

    expect(onPicked).toHaveBeenCalledWith(expected);
  });

  it("takes a photo once after a double tap", async () => {
    fireEvent.press(screen.getByRole("button", { name: "Übernehmen" }));
    await pressButton("Übernehmen");
    await pressButton("Schließen");

    expect(onPicked).toHaveBeenCalledWith(["cropped-a"]);
  });
});

describe("crop screen", () => {
  it.each([
    ["fixed", { originX: 0, originY: 875, width: 3000, height: 2250 }],
    ["square", { originX: 0, originY: 500, width: 3000, height: 3000 }],
    ["optional", { originX: 0, originY: 0, width: 3000, height: 4000 }],
  ])("starts with the largest centred crop for the aspect %s", async (aspect, expected) => {
    await openPicker({ aspect });

    await pressButton("Übernehmen");

    expect(mockOperations.crop).toHaveBeenCalledWith(expected);
  });

  it("switches an optional aspect to 4:3 at no more than 2048 pixels", async () => {
    await openPicker({ aspect: "optional" });

    fireEvent.press(screen.getByRole("radio", { name: "4:3" }));
    await pressButton("Übernehmen");

    expect(mockOperations.resize).toHaveBeenCalledWith({ width: 2048, height: 1536 });
  });

  it("crops a smaller area after zooming in", async () => {
    await openPicker();

    fireEvent.press(screen.getByRole("button", { name: "Vergrößern" }));
    await pressButton("Übernehmen");

    expect(mockOperations.crop).toHaveBeenCalledWith({
      originX: 300,
      originY: 1100,
      width: 2400,
      height: 1800,
    });
  });

  it("keeps all of a portrait photo that is rotated to landscape", async () => {
    await openPicker();

    await pressButton("Drehen");
    await pressButton("Übernehmen");

    expect(mockOperations.crop).toHaveBeenCalledWith({
      originX: 0,
      originY: 0,
      width: 3000,
      height: 4000,
    });
    expect(mockOperations.rotate).toHaveBeenCalledWith(90);
  });

  it("can repeat a crop that failed", async () => {
    mockOperations.crop.mockImplementationOnce(() => {
      throw new Error("Out of memory");
    });
    await openPicker();

    await pressButton("Übernehmen");
    await pressButton("Übernehmen");

    expect(onPicked).toHaveBeenCalledWith(["cropped-gallery"]);
  });
});
