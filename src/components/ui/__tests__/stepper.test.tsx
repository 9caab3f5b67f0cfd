import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";

import { Stepper } from "@/components/ui/stepper";
import { renderWithProviders } from "@/testing/render";

function EggStepper() {
  const [value, setValue] = useState(1);
  return <Stepper label="Eier" value={value} onChange={setValue} min={1} max={50} />;
}

it("disables the decrease button at the minimum", async () => {
  renderWithProviders(<EggStepper />);

  expect(await screen.findByRole("button", { name: "Eier verringern" })).toBeDisabled();
});

it("limits a typed number to the maximum", async () => {
  renderWithProviders(<EggStepper />);

  fireEvent.changeText(await screen.findByLabelText("Eier"), "80");

  expect(screen.getByLabelText("Eier")).toHaveDisplayValue("50");
});

it("stays empty while the user replaces the number", async () => {
  renderWithProviders(<EggStepper />);

  fireEvent.changeText(await screen.findByLabelText("Eier"), "");

  expect(screen.getByLabelText("Eier")).toHaveDisplayValue("");
});
