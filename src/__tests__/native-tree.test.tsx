import { render } from "@testing-library/react-native";
import { Pressable, View } from "react-native";

import { findInaccessiblePressables, findTextOutsideText } from "@/testing/native-tree";

test("finds a number that is rendered outside Text", () => {
  render(<View>{0}</View>);

  expect(findTextOutsideText()).toEqual(["0"]);
});

test("finds a pressable without a name", () => {
  render(<Pressable role="button" />);

  expect(findInaccessiblePressables()).toEqual(["A pressable with role button has no name."]);
});

test("finds a nested pressable", () => {
  render(
    <Pressable aria-label="Card">
      <Pressable aria-label="Favorite" />
    </Pressable>,
  );

  expect(findInaccessiblePressables()).toEqual(['"Favorite" is nested in "Card".']);
});
