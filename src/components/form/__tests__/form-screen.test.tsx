import { AxiosError, type AxiosResponse } from "axios";
import { router, Stack } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import Joi from "joi";
import { KeyboardController } from "react-native-keyboard-controller";

import { DateField } from "@/components/form/date-field";
import { FormScreen } from "@/components/form/form-screen";
import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { useForm } from "@/hooks/use-form";
import { i18n } from "@/i18n";
import type { DatePickerProps } from "@/services/date-picker";
import { ServicesContext } from "@/services/services-context";
import { toast$ } from "@/state/toast";
import { createTestServices } from "@/testing/create-test-services";
import { createRequiredTextSchema, priceSchema } from "@/utils/validation";

const schema = Joi.object({ title: createRequiredTextSchema(100), price: priceSchema });

function ExampleForm({ onSubmit }: { onSubmit: (values: object) => unknown }) {
  const form = useForm({
    initialValues: { title: "Terrarium", price: "80", date: null },
    schema,
    fieldAliases: { priceCents: "price" },
    onSubmit: (values) => onSubmit(values),
  });

  return (
    <FormScreen
      form={form}
      title="Anzeige"
      secondaryAction={{ label: "Löschen", onPress: () => form.runAction(router.back) }}
    >
      <TextField name="title" label="Titel" returnKeyType="next" />
      <TextField name="price" label="Preis" />
      <DateField name="date" label="Datum" maximumDate="2020-05-01" isClearable />
    </FormScreen>
  );
}

function FakeDatePicker({ value, onConfirm }: DatePickerProps) {
  return <Button label="OK" onPress={() => onConfirm(value)} />;
}

async function renderForm({ onSubmit = jest.fn(), isDiscardConfirmed = false } = {}) {
  const confirm = jest.fn().mockResolvedValue(isDiscardConfirmed);
  const services = createTestServices({
    dialogs: { confirm, showMenu: jest.fn() },
    DatePicker: FakeDatePicker,
  });
  renderRouter(
    {
      _layout: () => <Stack screenOptions={{ headerShown: false }} />,
      index: () => null,
      form: () => <ExampleForm onSubmit={onSubmit} />,
    },
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
  );
  await act(async () => router.push("/form"));
  return { onSubmit, confirm, crashReporter: services.crashReporter };
}

async function enterText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function queryFormHeading() {
  return screen.queryByRole("heading", { name: "Anzeige" });
}

function createFieldError(name: string) {
  const response = { status: 422, data: { fields: { [name]: "unexpected" } } } as AxiosResponse;
  return new AxiosError("Request failed", undefined, undefined, undefined, response);
}

describe("submitting", () => {
  it("passes trimmed values to onSubmit", async () => {
    const { onSubmit } = await renderForm();

    await enterText("Titel", " Lampe ");
    await pressButton("Speichern");

    expect(onSubmit).toHaveBeenCalledWith({ title: "Lampe", price: "80", date: null });
  });

  it("reports an error that no request caused", async () => {
    const error = new TypeError("listing is undefined");
    const { crashReporter } = await renderForm({ onSubmit: jest.fn().mockRejectedValue(error) });

    await pressButton("Speichern");

    expect(crashReporter.reportError).toHaveBeenCalledWith(error);
  });

  it("does not report a refusal by the server", async () => {
    const onSubmit = jest.fn().mockRejectedValue(createFieldError("title"));
    const { crashReporter } = await renderForm({ onSubmit });

    await pressButton("Speichern");

    expect(crashReporter.reportError).not.toHaveBeenCalled();
  });

  it("points to the invalid fields instead of submitting", async () => {
    const { onSubmit } = await renderForm();

    await enterText("Titel", "");
    await pressButton("Speichern");

    expect(screen.getByText("Bitte füll dieses Feld aus.")).toBeOnTheScreen();
    expect(screen.getByRole("alert")).toHaveTextContent("Bitte prüf die markierten Felder.");
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it("submits once when a second tap arrives before the next render", async () => {
    const { onSubmit } = await renderForm();
    const button = screen.getByRole("button", { name: "Speichern" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  it("keeps a server error at its field while other fields change", async () => {
    await renderForm({ onSubmit: jest.fn().mockRejectedValue(createFieldError("priceCents")) });

    await pressButton("Speichern");
    await enterText("Titel", "Lampe");

    expect(screen.getByHintText(i18n.t("errors.unexpected"))).toHaveAccessibleName("Preis");
  });

  it("clears a server error when its field changes", async () => {
    await renderForm({ onSubmit: jest.fn().mockRejectedValue(createFieldError("priceCents")) });

    await pressButton("Speichern");
    await enterText("Preis", "90");

    expect(screen.queryByText(i18n.t("errors.unexpected"))).not.toBeOnTheScreen();
  });

  it("shows a network error above the submit button", async () => {
    await renderForm({ onSubmit: jest.fn().mockRejectedValue(new AxiosError("Network Error")) });

    await pressButton("Speichern");

    expect(screen.getByRole("alert")).toHaveTextContent(i18n.t("errors.network"));
  });

  it("shows an error as a toast once the form is closed", async () => {
    let rejectSubmit;
    await renderForm({
      onSubmit: jest.fn(() => new Promise((_, reject) => (rejectSubmit = reject))),
    });
    await pressButton("Speichern");
    await pressButton("Zurück");

    await act(async () => rejectSubmit(new AxiosError("Network Error")));

    expect(toast$.peek()).toMatchObject({ message: i18n.t("errors.network") });
  });
});

test("the next key moves the focus to the following input", async () => {
  await renderForm();

  fireEvent(screen.getByLabelText("Titel"), "submitEditing");

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith("next");
});

describe("leaving", () => {
  it("closes an unchanged form without a question", async () => {
    await renderForm();

    await pressButton("Zurück");

    expect(queryFormHeading()).not.toBeOnTheScreen();
  });

  it("keeps a changed form open when the user declines to discard it", async () => {
    await renderForm({ isDiscardConfirmed: false });

    await enterText("Titel", "Lampe");
    await pressButton("Zurück");

    expect(screen.getByLabelText("Titel")).toHaveDisplayValue("Lampe");
  });

  it("closes a changed form when the user discards it", async () => {
    await renderForm({ isDiscardConfirmed: true });

    await enterText("Titel", "Lampe");
    await pressButton("Zurück");

    expect(queryFormHeading()).not.toBeOnTheScreen();
  });

  it.each(["Speichern", "Löschen"])("does not ask when %s navigates away", async (buttonName) => {
    const { confirm } = await renderForm({ onSubmit: jest.fn(async () => router.back()) });

    await enterText("Titel", "Lampe");
    await pressButton(buttonName);

    expect(confirm).not.toHaveBeenCalled();
    expect(queryFormHeading()).not.toBeOnTheScreen();
  });

  it.each([
    ["throws", jest.fn(() => Promise.reject(new AxiosError("Network Error")))],
    ["returns false", jest.fn(() => false)],
  ])("still asks after onSubmit %s", async (_outcome, onSubmit) => {
    const { confirm } = await renderForm({ onSubmit });

    await enterText("Titel", "Lampe");
    await pressButton("Speichern");
    await pressButton("Zurück");

    expect(confirm).toHaveBeenCalledTimes(1);
  });
});

describe("DateField", () => {
  it("opens the picker at the nearest allowed date", async () => {
    await renderForm();

    await pressButton("Datum, Datum wählen");
    await pressButton("OK");

    expect(screen.getByRole("button", { name: "Datum, 1. Mai 2020" })).toBeOnTheScreen();
  });

  it("clears the selected date", async () => {
    await renderForm();
    await pressButton("Datum, Datum wählen");
    await pressButton("OK");

    await pressButton("Datum entfernen");

    expect(screen.getByText("Datum wählen")).toBeOnTheScreen();
  });
});
