import { fireEvent, screen } from "@testing-library/react-native";

import { Slider } from "@/components/ui/slider";
import { renderWithProviders } from "@/testing/render";

function incrementSlider(value: number) {
  const onChange = jest.fn();
  renderWithProviders(
    <Slider
      label="Umkreis"
      steps={[10, 50, 500]}
      value={value}
      onChange={onChange}
      formatValue={String}
    />,
  );
  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  return onChange;
}

it("moves to the next step on a screen reader's increment", () => {
  expect(incrementSlider(50)).toHaveBeenCalledWith(500);
});

it("stops at the last step", () => {
  expect(incrementSlider(500)).not.toHaveBeenCalled();
});
